// A link for whomever she likes, through the share sheet or the clipboard.
import type { Trip } from '@ohtli/contract';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import { useServices } from '../../contexts/services';
import { useLinkHandover } from '../../hooks/useLinkHandover';
import { wordingFor } from '../../utils/labels';
import { toastDone, toastProblem } from '../../utils/toast';

export function LinkHandover({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const failed = () => toastProblem(t('common.failed'));

  const share = useLinkHandover(trip.id, (url) => {
    system
      .share(t('sharing.message', { url, ...wordingFor(trip) }))
      .catch(failed);
  });
  const copy = useLinkHandover(trip.id, (url) => {
    setStringAsync(url).then(
      (copied) => (copied ? toastDone(t('sharing.copied')) : failed()),
      failed
    );
  });

  return (
    <Panel title={t('sharing.withLink')} hint={t('sharing.whatTheySee')}>
      <ActionButton
        icon="share-social"
        label={t('sharing.shareLink')}
        {...share}
      />
      <ActionButton
        look="secondary"
        icon="copy-outline"
        label={t('sharing.copy')}
        {...copy}
      />
    </Panel>
  );
}
