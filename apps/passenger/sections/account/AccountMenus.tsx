// Everything that her account leads to.
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '../../components/Menu';
import { usePrivacyNotice } from '../../hooks/usePrivacyNotice';
import { useScreens } from '../../hooks/useScreens';

export function AccountMenus() {
  const { t } = useTranslation();
  const { navigate } = useScreens();
  const openPrivacyNotice = usePrivacyNotice();
  return (
    <>
      <Menu title={t('account.settings')}>
        <MenuRow
          icon="card-outline"
          title={t('payments.title')}
          onPress={() => navigate('PaymentMethods')}
        />
        <MenuRow
          icon="bookmark-outline"
          title={t('places.title')}
          onPress={() => navigate('SavedPlaces')}
        />
        <MenuRow
          icon="shield-checkmark-outline"
          title={t('safety.title')}
          onPress={() => navigate('Safety')}
        />
        <MenuRow
          icon="people-outline"
          title={t('profile.contacts')}
          onPress={() => navigate('Contacts')}
        />
        <MenuRow
          icon="musical-notes-outline"
          title={t('account.preferences')}
          onPress={() => navigate('Preferences')}
        />
      </Menu>
      <Menu title={t('account.more')}>
        <MenuRow
          icon="chatbubbles-outline"
          title={t('support.title')}
          onPress={() => navigate('Support')}
        />
        <MenuRow
          icon="car-outline"
          title={t('partners.drive.title')}
          onPress={() => navigate('DriveWithUs')}
        />
        <MenuRow
          icon="business-outline"
          title={t('partners.companies.title')}
          onPress={() => navigate('ForCompanies')}
        />
        <MenuRow
          icon="lock-closed-outline"
          title={t('account.privacy')}
          onPress={openPrivacyNotice}
        />
      </Menu>
    </>
  );
}
