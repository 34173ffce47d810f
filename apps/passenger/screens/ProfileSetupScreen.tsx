// After her first sign-in: who she is, and whom to tell in an emergency.
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../components/SubmitButton';
import { useProfileForm } from '../hooks/useProfileForm';
import { Page } from '../layout/Page';
import { WaysOut } from '../sections/account/WaysOut';
import { EmergencyContacts } from '../sections/profile/EmergencyContacts';
import { ProfileFields } from '../sections/profile/ProfileFields';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <Page
      title={t('profile.setupTitle')}
      actions={<SubmitButton label={t('profile.saveAndGo')} form={form} />}
    >
      <ProfileFields form={form} />
      <EmergencyContacts />
      <WaysOut />
    </Page>
  );
}
