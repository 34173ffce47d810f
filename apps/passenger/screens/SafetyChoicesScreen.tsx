// Her standing safety choices: the PIN, automatic sharing and her contacts.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { safetyQuery } from '../api/safety';
import { Loaded } from '../components/Loaded';
import { OfflineNotice } from '../components/OfflineNotice';
import { Skeleton } from '../components/Skeleton';
import { Page } from '../layout/Page';
import { EmergencyContacts } from '../sections/profile/EmergencyContacts';
import { PinChoice } from '../sections/safety/PinChoice';
import { AutoShareChoice } from '../sections/sharing/AutoShareChoice';

export function SafetyChoicesScreen() {
  const { t } = useTranslation();
  return (
    <Page back title={t('safety.title')}>
      <OfflineNotice text={t('safety.offline')} />
      <Loaded
        query={useQuery(safetyQuery)}
        skeleton={<Skeleton count={2} height={140} />}
      >
        {() => (
          <>
            <PinChoice />
            <AutoShareChoice />
            <EmergencyContacts />
          </>
        )}
      </Loaded>
    </Page>
  );
}
