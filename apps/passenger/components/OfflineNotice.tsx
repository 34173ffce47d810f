// The banner for when the server can't be reached.
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../store/connection';
import { Notice } from './Notice';

/** `text` says what that means on this screen. */
export function OfflineNotice({ text }: { text: string }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Notice
      look="warning"
      icon="cloud-offline-outline"
      title={t('common.offline')}
      text={text}
    />
  );
}
