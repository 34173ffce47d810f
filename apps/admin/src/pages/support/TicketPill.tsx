// Whose turn it is in a ticket. An open one about safety stands out.
import type { Ticket } from '@ohtli/contract';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';

const TONES = { open: 'waiting', answered: 'good', closed: 'idle' } as const;

export function TicketPill({ status, topic }: Ticket) {
  const { t } = useTranslation();
  const isUrgent = status === 'open' && topic === 'safety';
  return (
    <Pill tone={isUrgent ? 'bad' : TONES[status]}>
      {t(`support.statuses.${status}`)}
    </Pill>
  );
}
