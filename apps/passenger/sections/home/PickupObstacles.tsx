// When her position can't be the pickup, she can still type one.
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/services';
import { useScreens } from '../../hooks/useScreens';

function TypePickup({ look }: { look: 'primary' | 'secondary' }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <ActionButton
      look={look}
      icon="search"
      label={t('home.typePickup')}
      onPress={() => screens.navigate('Search', { stop: 'pickup' })}
    />
  );
}

export function NotServedHere() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <>
      <Notice
        look="info"
        icon="map-outline"
        title={t('home.outside')}
        text={t('home.outsideHint')}
      />
      <TypePickup look="secondary" />
      <ActionButton
        look="link"
        label={t('support.contact')}
        onPress={() => screens.navigate('Support')}
      />
    </>
  );
}

export function NoLocation({ denied }: { denied: boolean }) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <>
      <Notice
        look="info"
        icon="navigate-outline"
        title={t('home.noLocation')}
        text={t(denied ? 'home.locationDenied' : 'home.locationSilent')}
      />
      <TypePickup look="primary" />
      <ActionButton
        look="secondary"
        label={t('home.openSettings')}
        onPress={system.openSettings}
      />
    </>
  );
}
