// The privacy notice, which must be at hand before she gives her number.
import { useTranslation } from 'react-i18next';
import { Tap } from '../../components/Tap';
import { Txt } from '../../components/Txt';
import { usePrivacyNotice } from '../../hooks/usePrivacyNotice';

export function PrivacyLink() {
  const { t } = useTranslation();
  const openNotice = usePrivacyNotice();
  return (
    <Tap role="link" className="justify-center" onPress={openNotice}>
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
