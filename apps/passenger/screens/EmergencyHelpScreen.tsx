// Getting help. All of it works with no data connection.
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { Loaded } from '../components/Loaded';
import { useEmergency } from '../hooks/useEmergency';
import { useTrip } from '../hooks/useTrip';
import { Page } from '../layout/Page';
import { AlertStatus } from '../sections/safety/AlertStatus';
import { ReadyWrittenText } from '../sections/safety/ReadyWrittenText';
import { WhatToSay } from '../sections/safety/WhatToSay';
import type { ScreenProps } from '../types/routes';

export function EmergencyHelpScreen({ route }: ScreenProps<'Emergency'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const callForHelp = useEmergency(tripId);
  return (
    <Page
      back
      title={t('safety.emergency')}
      actions={
        <ActionButton
          look="alarm"
          icon="call"
          label={t('safety.call911')}
          onPress={callForHelp}
        />
      }
    >
      <Loaded query={useTrip(tripId)}>
        {(trip) => (
          <>
            <AlertStatus trip={trip} />
            <WhatToSay trip={trip} />
            <ReadyWrittenText trip={trip} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
