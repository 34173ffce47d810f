// Once she has a driver: who is coming, how soon, and what she can do.
import type { Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '../../components/ActionTile';
import { DriverRow } from './DriverRow';
import { FareLine } from './FareLine';
import { TripProgress } from './TripProgress';

export function LiveTripSheet({
  trip,
  onCancel,
}: {
  trip: Trip;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <TripProgress trip={trip} />
      <DriverRow trip={trip} />
      <View className="flex-row gap-2">
        {trip.status !== 'in_progress' && (
          <ActionTile
            icon="close"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )}
      </View>
      <FareLine trip={trip} />
    </>
  );
}
