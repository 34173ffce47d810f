// How she pays by default, her other methods, and anything that she owes.
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../components/OfflineNotice';
import { Page } from '../layout/Page';
import { HerDues } from '../sections/payments/HerDues';
import { HerMethods } from '../sections/payments/HerMethods';

export function PaymentMethodsScreen() {
  const { t } = useTranslation();
  return (
    <Page back title={t('payments.title')}>
      <OfflineNotice text={t('payments.offline')} />
      <HerDues />
      <HerMethods />
    </Page>
  );
}
