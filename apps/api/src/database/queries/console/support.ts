// Everyone's tickets, and companies' leads.
import {
  leadSchema,
  ticketSchema,
  type Lead,
  type TicketStatus,
} from '@ohtli/contract';
import type { ListedTicket } from '@ohtli/contract/console';
import type { Dated } from '../../../utils/dated';
import type { Db } from '../../connection';
import { columns } from '../columns';
import { readPage, type Listing } from './listing';
import { PASSENGER_TAG } from './trips';

const TICKETS: Listing = {
  select: `
    select ${columns('s', Object.keys(ticketSchema.shape))}, ${PASSENGER_TAG}
    from support_tickets s join users u on u.id = s.user_id`,
  table: 'support_tickets s',
  order: ['s.number'],
  direction: 'desc',
};

interface TicketSearch {
  status?: TicketStatus;
  phone?: string;
  number?: number;
  cursor?: string;
}

export const searchTickets = (db: Db, search: TicketSearch) =>
  readPage<Dated<ListedTicket>>(
    db,
    search.status === 'open' ? { ...TICKETS, direction: 'asc' } : TICKETS,
    [
      ['s.status = ?', search.status],
      ['u.phone = ?', search.phone],
      ['s.number = ?', search.number],
    ],
    search
  );

const LEADS: Listing = {
  select: `select ${columns('l', Object.keys(leadSchema.shape))} from company_leads l`,
  table: 'company_leads l',
  order: ['l.serial'],
  direction: 'desc',
};

export const leadPage = (db: Db, page: { cursor?: string }) =>
  readPage<Dated<Lead>>(db, LEADS, [], page);
