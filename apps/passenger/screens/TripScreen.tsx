// A trip under way, from the search for a driver to the dropoff.
import { BackTile } from '../components/BackTile';
import { Loaded } from '../components/Loaded';
import { useTripOnScreen } from '../hooks/useTripOnScreen';
import { MapPage } from '../layout/MapPage';
import { ReconnectingNotice } from '../sections/trip/ReconnectingNotice';
import { TripMap } from '../sections/trip/TripMap';
import { TripSheet } from '../sections/trip/TripSheet';
import type { ScreenProps } from '../types/routes';

export function TripScreen({ route }: ScreenProps<'Trip'>) {
  const trip = useTripOnScreen(route.params.tripId);
  return (
    <MapPage
      map={trip.data && <TripMap trip={trip.data} />}
      controls={
        <>
          <BackTile />
          <ReconnectingNotice />
        </>
      }
    >
      <Loaded query={trip}>{(data) => <TripSheet trip={data} />}</Loaded>
    </MapPage>
  );
}
