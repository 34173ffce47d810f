// The first screen: she gives her phone number.
import { accountEndpoints } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { askForCode } from '../api/session';
import { SubmitButton } from '../components/SubmitButton';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { Page } from '../layout/Page';
import { LanguageSwitch } from '../sections/sign-in/LanguageSwitch';
import { Masthead } from '../sections/sign-in/Masthead';
import { PhoneEntry } from '../sections/sign-in/PhoneEntry';
import { PrivacyLink } from '../sections/sign-in/PrivacyLink';
import type { ScreenProps } from '../types/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const form = useCheckedForm(
    accountEndpoints.requestCode.input,
    { phone: '' },
    ({ phone }) => askForCode(phone).then(() => navigation.navigate('Code'))
  );
  return (
    <Page
      actions={
        <>
          <SubmitButton label={t('signIn.sendCode')} form={form} />
          <PrivacyLink />
        </>
      }
    >
      <LanguageSwitch />
      <Masthead />
      <PhoneEntry control={form.control} onSubmit={form.submit} />
    </Page>
  );
}
