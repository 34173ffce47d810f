// Once she has a driver: who is coming, how soon, and what she can do.
import type { Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/ActionTile';
import { AlertBanner } from '../safety/AlertStatus';
import { BoardingPin } from '../safety/BoardingPin';
import { SafetyTiles } from '../safety/SafetyTiles';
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
      <BoardingPin trip={trip} />
      <AlertBanner trip={trip} />
      <SafetyTiles tripId={trip.id}>
        {trip.status !== 'in_progress' && (
          <ActionTile
            icon="close"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )}
      </SafetyTiles>
      <FareLine trip={trip} />
    </>
  );
}
