// The trip ended with no ride. Retry shows a fresh fare for the same one.
import type { Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Signpost } from '../../components/Signpost';
import { useRideAgain } from '../../hooks/useRideAgain';
import { useScreens } from '../../hooks/useScreens';

export function UnservedSheet({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <>
      <Signpost
        icon="car"
        title={t(
          trip.status === 'no_driver'
            ? 'trip.noDrivers'
            : 'trip.driverCancelled'
        )}
        text={t('trip.notCharged')}
      />
      <ActionButton label={t('common.retry')} onPress={useRideAgain(trip)} />
      <ActionButton
        look="link"
        label={t('trip.goHome')}
        onPress={screens.goHome}
      />
    </>
  );
}
