// She changes her name or e-mail.
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../components/DiscardGuard';
import { SubmitButton } from '../components/SubmitButton';
import { useProfileForm } from '../hooks/useProfileForm';
import { Page } from '../layout/Page';
import { ProfileFields } from '../sections/profile/ProfileFields';
import type { ScreenProps } from '../types/routes';
import { toastDone } from '../utils/toast';

export function PersonalDetailsScreen({
  navigation,
}: ScreenProps<'PersonalDetails'>) {
  const { t } = useTranslation();
  const form = useProfileForm(() => {
    toastDone(t('account.saved'));
    navigation.goBack();
  });
  return (
    <Page
      back
      title={t('account.editProfile')}
      actions={<SubmitButton label={t('common.save')} form={form} />}
    >
      <ProfileFields form={form} />
      <DiscardGuard form={form} />
    </Page>
  );
}
