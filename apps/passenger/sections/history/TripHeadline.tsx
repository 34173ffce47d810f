// A trip in one line: how it stands, when it is, and what it costs.
import { hasEnded, pesos, totalOf, type TripSummary } from '@ohtli/contract';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Txt } from '../../components/Txt';
import { serverNow } from '../../store/connection';
import { rideTimeText } from '../../utils/city-time';
import { statusName } from '../../utils/labels';

function pillOf({ status }: TripSummary) {
  if (status === 'completed')
    return { look: 'good', icon: 'checkmark-circle' } as const;
  if (hasEnded(status)) return { look: 'bad', icon: 'close-circle' } as const;
  return { look: 'plain', icon: 'calendar' } as const;
}

export function TripHeadline({ trip }: { trip: TripSummary }) {
  return (
    <View className="flex-row items-start gap-2">
      <View className="min-h-6 flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
        <Pill label={statusName(trip)} {...pillOf(trip)} />
        <Txt kind="secondary">{rideTimeText(trip, serverNow())}</Txt>
      </View>
      <Txt kind="lead">
        {pesos(hasEnded(trip.status) ? totalOf(trip) : trip.fare)}
      </Txt>
    </View>
  );
}
