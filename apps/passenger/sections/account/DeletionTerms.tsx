// What deleting her account erases and keeps, and what it means for her today.
import { pesos } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import type { LooseEnds } from '../../api/deletion';
import { Bullet } from '../../components/Bullet';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';

export function DeletionTerms({ riding, bookings, owed }: LooseEnds) {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });
  return (
    <>
      {riding && <Notice look="danger" icon="car" text={t('tripActive')} />}
      {bookings > 0 && (
        <Notice
          look="warning"
          icon="calendar-outline"
          text={t('bookings', { count: bookings })}
        />
      )}
      {owed > 0 && (
        <Notice
          look="warning"
          icon="wallet-outline"
          text={t('owed', { amount: pesos(owed) })}
        />
      )}
      <Panel title={t('erased')}>
        <Bullet mark="person-outline" text={t('identity')} />
        <Bullet mark="location-outline" text={t('whereabouts')} />
        <Bullet mark="card-outline" text={t('methods')} />
        <Bullet mark="chatbubble-outline" text={t('words')} />
      </Panel>
      <Panel title={t('kept')}>
        <Bullet mark="receipt-outline" text={t('receipts')} />
      </Panel>
    </>
  );
}
