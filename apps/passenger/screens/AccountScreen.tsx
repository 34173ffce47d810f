// Her account: settings, help, and the ways out.
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../components/OfflineNotice';
import { Page } from '../layout/Page';
import { AccountMenus } from '../sections/account/AccountMenus';
import { IdentityCard } from '../sections/account/IdentityCard';
import { WaysOut } from '../sections/account/WaysOut';

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('account.title')}>
      <OfflineNotice text={t('common.lastSaved')} />
      <IdentityCard />
      <AccountMenus />
      <WaysOut />
    </Page>
  );
}
