// One ticket: what was said, and room to reply.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ticketQuery } from '../api/support';
import { Loaded } from '../components/Loaded';
import { OfflineNotice } from '../components/OfflineNotice';
import { Skeleton } from '../components/Skeleton';
import { Page } from '../layout/Page';
import { Conversation } from '../sections/support/Conversation';
import { ReplyForm } from '../sections/support/ReplyForm';
import type { ScreenProps } from '../types/routes';

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const { ticketId } = route.params;
  const ticket = useQuery(ticketQuery(ticketId));
  const number = ticket.data?.number;
  return (
    <Page
      back
      followsEnd
      title={number ? t('support.ticket', { number }) : t('support.title')}
      actions={ticket.data && <ReplyForm ticketId={ticketId} />}
    >
      <Loaded query={ticket} skeleton={<Skeleton height={80} />}>
        {(thread) => (
          <>
            <Conversation thread={thread} />
            <OfflineNotice text={t('common.lastSaved')} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
