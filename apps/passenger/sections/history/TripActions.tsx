// What she can do about a past trip.
import type { TripSummary } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useRideAgain } from '../../hooks/useRideAgain';
import { useScreens } from '../../hooks/useScreens';
import { useIsOffline } from '../../store/connection';
import { wordingFor } from '../../utils/labels';

export function TripActions({ trip }: { trip: TripSummary }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const offline = useIsOffline();
  const rideAgain = useRideAgain(trip);
  return (
    <>
      <ActionButton
        look="secondary"
        icon="repeat"
        label={t('history.again', wordingFor(trip))}
        disabled={offline}
        onPress={rideAgain}
      />
      <ActionButton
        look="link"
        label={t('history.report')}
        onPress={() => screens.navigate('NewTicket', { trip })}
      />
    </>
  );
}
