// Each trip of hers that is under way, as the way back into it.
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { liveTripsQuery } from '../../api/trips';
import { Glyph } from '../../components/Glyph';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { VehicleArt } from '../../components/VehicleArt';
import { useScreens } from '../../hooks/useScreens';
import { statusName } from '../../utils/labels';

export function LiveTripCards() {
  const screens = useScreens();
  return useQuery(liveTripsQuery).data?.map((trip) => (
    <Tap
      key={trip.id}
      onPress={() => screens.navigate('Trip', { tripId: trip.id })}
      className="flex-row items-center gap-3 rounded-choice border border-brand bg-tint p-3"
    >
      <VehicleArt code={trip.vehicleType.code} width={52} />
      <View className="flex-1">
        <Txt kind="strong">{statusName(trip)}</Txt>
        <Txt kind="secondary" numberOfLines={1}>
          {trip.dropoff.address}
        </Txt>
      </View>
      <Glyph name="chevron-forward" colour="action" />
    </Tap>
  ));
}
