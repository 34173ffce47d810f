// Arriving, arrived or on the way, with the time and distance left.
import {
  addSeconds,
  distanceText,
  DRIVEN_STATUSES,
  durationText,
  type Trip,
} from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import { serverNow } from '../../store/connection';
import { useCarPosition } from '../../store/positions';
import { clockText } from '../../utils/city-time';
import { statusName, wordingFor } from '../../utils/labels';

function useHeadline(trip: Trip): [heading: string, detail: string] {
  const { t } = useTranslation();
  const { distanceM = 0, etaS = 0 } = useCarPosition(trip) ?? {};
  const words = {
    wait: durationText(etaS),
    distance: distanceText(distanceM),
    ...wordingFor(trip),
  };

  if (trip.status === 'in_progress') {
    const time = clockText(addSeconds(serverNow(), etaS), trip.utcOffsetMin);
    return [
      t('trip.riding', words),
      t('trip.ridingDetail', { ...words, time, place: trip.dropoff.address }),
    ];
  }
  const stage = trip.status === 'driver_arrived' ? 'arrived' : 'arriving';
  return [
    t(`trip.${stage}`, words),
    t(`trip.${stage}Detail`, { ...words, place: trip.pickup.address }),
  ];
}

export function TripProgress({ trip }: { trip: Trip }) {
  const [heading, detail] = useHeadline(trip);
  const reached = DRIVEN_STATUSES.indexOf(trip.status);
  return (
    <View>
      <Txt kind="heading">{heading}</Txt>
      <Txt kind="secondary" numberOfLines={2}>
        {detail}
      </Txt>
      <View
        accessible
        role="img"
        aria-label={statusName(trip)}
        className="mt-3 flex-row gap-1.5"
      >
        {DRIVEN_STATUSES.map((status, index) => (
          <View
            key={status}
            className={`h-1 flex-1 rounded-full ${index <= reached ? 'bg-brand' : 'bg-line'}`}
          />
        ))}
      </View>
    </View>
  );
}
