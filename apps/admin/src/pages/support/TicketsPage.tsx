// The tickets that wait for an answer, and the rest.
import { TICKET_STATUSES } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { FilterBar, Finder } from '../../components/FilterBar';
import { Panel } from '../../components/Panel';
import { RecordTable } from '../../components/RecordTable';
import { PassengerLines } from '../../components/trip-parts';
import { TwoLines } from '../../components/TwoLines';
import { useAddressChoice, useAddressText } from '../../hooks/useAddress';
import { usePagedReply } from '../../hooks/useReply';
import { PageTop } from '../../layout/PageParts';
import { momentText } from '../../utils/formats';
import { TicketPill } from './TicketPill';

export function TicketsPage() {
  const { t } = useTranslation();
  const [q, search] = useAddressText('q');
  const tabs = useAddressChoice('status', [...TICKET_STATUSES, 'all']);
  const status = tabs.chosen === 'all' ? undefined : tabs.chosen;

  return (
    <>
      <PageTop title={t('nav.support')} />
      <FilterBar {...tabs} labelOf={(tab) => t(`support.tabs.${tab}`)}>
        <Finder label={t('support.search')} text={q} onSearch={search} />
      </FilterBar>
      <Panel flush>
        <RecordTable
          source={usePagedReply('findTickets', { q, status })}
          empty={t('support.empty')}
          linkOf={({ id }) => id}
          columns={[
            {
              heading: t('support.one'),
              cell: ({ number, topic, updatedAt }) => (
                <TwoLines
                  main={`#${number} · ${t(`support.topics.${topic}`)}`}
                  under={momentText(updatedAt)}
                />
              ),
            },
            {
              heading: t('trips.passenger'),
              cell: (ticket) => <PassengerLines {...ticket} />,
            },
            {
              heading: t('support.message'),
              cell: ({ message }) => (
                <p className="line-clamp-2 min-w-48 max-w-md">{message}</p>
              ),
            },
            {
              heading: t('common.status'),
              cell: (ticket) => <TicketPill {...ticket} />,
            },
          ]}
        />
      </Panel>
    </>
  );
}
