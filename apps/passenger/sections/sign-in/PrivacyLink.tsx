// The privacy notice, which must be at hand before she gives her number.
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { useServices } from '../../contexts/services';

export function PrivacyLink() {
  const { t } = useTranslation();
  const { backend } = useServices();
  return (
    <Tap
      role="link"
      className="justify-center"
      onPress={() => openBrowserAsync(`${backend.url}/privacy`)}
    >
      <Txt kind="secondary" className="text-center">
        {t('signIn.consent')}{' '}
        <Txt kind="secondary" className="underline">
          {t('signIn.privacyNotice')}
        </Txt>
        .
      </Txt>
    </Tap>
  );
}
