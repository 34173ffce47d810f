// A past trip: its route on a map, its two ends, and who drove.
import { decodeLine, type TripSummary } from '@ohtli/contract';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { ParcelRecipient } from '../../components/RideParticulars';
import { RouteStops } from '../../components/RouteStops';
import { useServices } from '../../contexts/services';
import { DriverRow } from '../trip/DriverRow';
import { TripHeadline } from './TripHeadline';

interface Props {
  trip: TripSummary;
  polyline?: string;
}

/** It takes no touches, so that a drag over it scrolls the page. */
function RoutePicture({ trip: { pickup, dropoff }, polyline = '' }: Props) {
  const { MapView } = useServices();
  const route = useMemo(() => decodeLine(polyline), [polyline]);
  return (
    <View className="pointer-events-none h-48 overflow-hidden rounded-card bg-well">
      <MapView
        frame={[pickup, dropoff, ...route]}
        frameKey={polyline}
        route={route}
        pickup={pickup}
        dropoff={dropoff}
      />
    </View>
  );
}

export function TripRecap({ trip, polyline }: Props) {
  return (
    <>
      <RoutePicture trip={trip} polyline={polyline} />
      <Panel>
        <TripHeadline trip={trip} />
        <RouteStops ride={trip} />
        <ParcelRecipient parcel={trip} />
      </Panel>
      <DriverRow trip={trip} />
    </>
  );
}
