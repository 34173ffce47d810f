// One ticket: the conversation, and whom and what it is about.
import type { ListedTicket } from '@ohtli/contract/console';
import { checkmarkOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { createSearchParams } from 'react-router';
import { Facts } from '../../components/Facts';
import { FormButton } from '../../components/form/FormButton';
import { Loaded } from '../../components/Loaded';
import { Panel } from '../../components/Panel';
import { PressLink } from '../../components/Press';
import { PassengerLines, TripLink } from '../../components/trip-parts';
import { useRouteId } from '../../hooks/useAddress';
import { useReply } from '../../hooks/useReply';
import { PageTop, TwoColumns } from '../../layout/PageParts';
import { momentText } from '../../utils/formats';
import { TicketConversation } from './TicketConversation';
import { TicketPill } from './TicketPill';

function TicketFacts(ticket: ListedTicket) {
  const { t } = useTranslation();
  const { passengerPhone: q, tripId } = ticket;
  return (
    <Panel title={t('trips.details')}>
      <Facts
        facts={[
          [t('trips.passenger'), <PassengerLines {...ticket} />],
          [t('common.date'), momentText(ticket.createdAt)],
          [t('trips.one'), tripId && <TripLink id={tripId} />],
        ]}
      />
      {q && (
        <div className="grid">
          <PressLink to={`/trips?${createSearchParams({ q })}`}>
            {t('support.herTrips')}
          </PressLink>
        </div>
      )}
    </Panel>
  );
}

export function TicketPage() {
  const { t } = useTranslation();
  const key = useRouteId();
  return (
    <Loaded
      source={useReply('inspectTicket', key, { refetchInterval: 10_000 })}
    >
      {(ticket) => (
        <>
          <PageTop
            backTo="/support"
            title={t('support.title', { number: ticket.number })}
            status={<TicketPill {...ticket} />}
            about={t(`support.topics.${ticket.topic}`)}
          >
            {ticket.status !== 'closed' && (
              <FormButton
                endpoint="closeTicket"
                values={key}
                icon={checkmarkOutline}
                label={t('support.close')}
                about={t('support.closeAbout')}
              />
            )}
          </PageTop>
          <TwoColumns aside={<TicketFacts {...ticket} />}>
            <TicketConversation key={ticket.id} {...ticket} />
          </TwoColumns>
        </>
      )}
    </Loaded>
  );
}
