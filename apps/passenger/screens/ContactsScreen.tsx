// Whom to tell in an emergency.
import { useTranslation } from 'react-i18next';
import { Page } from '../layout/Page';
import { EmergencyContacts } from '../sections/profile/EmergencyContacts';

export function ContactsScreen() {
  const { t } = useTranslation();
  return (
    <Page back title={t('account.contacts')}>
      <EmergencyContacts />
    </Page>
  );
}
