// What passengers and companies have written, and how much of it waits.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { byId } from '../schemas/fields';
import {
  leadSchema,
  replyDetails,
  TICKET_STATUSES,
  ticketSchema,
  ticketThreadSchema,
} from '../schemas/support';
import { changing, listing, pageInput, reading, searchField } from './kinds';
import { passengerTagSchema } from './trips';

const listedTicketSchema = ticketSchema.extend(passengerTagSchema.shape);
export type ListedTicket = z.infer<typeof listedTicketSchema>;

export const helpDeskEndpoints = {
  countBacklog: {
    ...reading,
    summary: 'How many tickets and deposits wait for a person',
    path: '/console/backlog',
    reply: z.object({ support: z.int(), transfers: z.int() }),
  },
  findTickets: {
    ...listing,
    summary: 'Tickets by phone or number. Open ones come oldest first',
    path: '/console/support',
    input: pageInput.extend({
      q: searchField,
      status: z.enum(TICKET_STATUSES).optional(),
    }),
    reply: z.array(listedTicketSchema),
  },
  inspectTicket: {
    ...reading,
    summary: 'A ticket with its whole conversation',
    path: '/console/support/:id',
    input: byId,
    reply: ticketThreadSchema.extend(passengerTagSchema.shape),
  },
  answerTicket: {
    ...changing,
    summary: 'Answer a ticket. She reads it in the app',
    path: '/console/support/:id/answers',
    input: byId.extend(replyDetails.shape),
  },
  closeTicket: {
    ...changing,
    summary: 'Close a ticket, until she writes in it again',
    path: '/console/support/:id/close',
  },
  listLeads: {
    ...listing,
    summary: 'Companies that asked to be contacted, newest first',
    path: '/console/leads',
    reply: z.array(leadSchema),
  },
} as const satisfies EndpointTable;
