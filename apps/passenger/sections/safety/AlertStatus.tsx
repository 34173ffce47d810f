// Whether her alert has reached Ohtli. It never says so before it has.
import type { Trip } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Tap } from '../../components/Tap';
import { useScreens } from '../../hooks/useScreens';
import { useIsAlertUnsent } from '../../store/unsent-alerts';
import { useWhereabouts } from '../../store/whereabouts';

const LOOKS = {
  none: { look: 'info', icon: 'information-circle' },
  unsent: { look: 'warning', icon: 'time' },
  open: { look: 'danger', icon: 'warning' },
} as const;

function useAlertState(trip: Trip): keyof typeof LOOKS {
  const unsent = useIsAlertUnsent(trip.id);
  if (trip.emergencyAt) return 'open';
  return unsent ? 'unsent' : 'none';
}

export function AlertStatus({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const state = useAlertState(trip);
  const located = useWhereabouts(({ here }) => here !== undefined);
  const text = t(`safety.alert.${state}.text`);
  return (
    <Notice
      {...LOOKS[state]}
      title={t(`safety.alert.${state}.title`)}
      text={
        state === 'open' && located
          ? `${text} ${t('safety.keepAppOpen')}`
          : text
      }
    />
  );
}

/** On other screens, the way back to an emergency. Nothing if there is none. */
export function AlertBanner({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const state = useAlertState(trip);
  if (state === 'none') return null;
  return (
    <Tap onPress={() => screens.navigate('Emergency', { tripId: trip.id })}>
      <Notice
        {...LOOKS[state]}
        title={t(`safety.alert.${state}.title`)}
        text={t('safety.seeOptions')}
      />
    </Tap>
  );
}
