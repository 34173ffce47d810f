// The trip that a ticket is about, if any.
import { LIMITS, type TripSummary } from '@ohtli/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pastTripsQuery } from '../../api/history';
import { DialogShell } from '../../components/DialogShell';
import { GlyphButton } from '../../components/GlyphButton';
import { ListRow } from '../../components/ListRow';
import { Menu, MenuRow } from '../../components/Menu';
import { Txt } from '../../components/Txt';
import { serverNow } from '../../store/connection';
import { rideTimeText } from '../../utils/city-time';

interface Props {
  value?: TripSummary;
  onChange: (trip?: TripSummary) => void;
}

const rowOf = (trip: TripSummary) => ({
  icon: 'car-outline' as const,
  title: trip.dropoff.address,
  detail: rideTimeText(trip, serverNow()),
});

export function TripChoice({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { data: trips = [] } = useInfiniteQuery(pastTripsQuery);
  if (!value && trips.length === 0) return null;

  function choose(trip?: TripSummary) {
    setChoosing(false);
    onChange(trip);
  }

  return (
    <View className="gap-2">
      <Txt kind="small">{t('support.trip')}</Txt>
      <Menu>
        {value ? (
          <ListRow {...rowOf(value)}>
            <GlyphButton
              icon="close"
              label={t('support.dropTrip')}
              onPress={choose}
            />
          </ListRow>
        ) : (
          <MenuRow
            icon="car-outline"
            title={t('support.pickTrip')}
            onPress={() => setChoosing(true)}
          />
        )}
      </Menu>
      {choosing && (
        <DialogShell
          title={t('support.pickTrip')}
          actions={[]}
          dismiss={{ label: t('common.cancel'), onPress: () => choose() }}
        >
          <View>
            {trips.slice(0, LIMITS.pageSize).map((trip) => (
              <ListRow
                key={trip.id}
                {...rowOf(trip)}
                onPress={() => choose(trip)}
              />
            ))}
          </View>
          {trips.length >= LIMITS.pageSize && (
            <Txt kind="secondary">{t('support.olderTrips')}</Txt>
          )}
        </DialogShell>
      )}
    </View>
  );
}
