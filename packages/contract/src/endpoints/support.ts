// Reaching the operator: tickets, company leads, and who the operator is.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { byId, idField, noInput } from '../schemas/fields';
import {
  leadDetails,
  leadSchema,
  operatorFactsSchema,
  replyDetails,
  ticketDetails,
  ticketSchema,
  ticketThreadSchema,
} from '../schemas/support';

export const supportEndpoints = {
  createTicket: {
    summary: 'Write to support, about one of her trips or about none',
    method: 'post',
    path: '/tickets',
    access: 'passenger',
    input: ticketDetails,
    reply: ticketSchema,
  },
  listTickets: {
    summary: 'Her tickets, newest first',
    method: 'get',
    path: '/tickets',
    access: 'passenger',
    input: z.object({ cursor: idField.optional() }),
    reply: z.array(ticketSchema),
    paged: true,
  },
  getTicket: {
    summary: 'One of her tickets, with its answers and her replies',
    method: 'get',
    path: '/tickets/:id',
    access: 'passenger',
    input: byId,
    reply: ticketThreadSchema,
  },
  replyToTicket: {
    summary: 'Add to a ticket, which opens it again',
    method: 'post',
    path: '/tickets/:id/replies',
    access: 'passenger',
    input: byId.extend(replyDetails.shape),
    reply: ticketThreadSchema,
  },
  submitCompanyLead: {
    summary: 'Ask to be contacted about the service for companies',
    method: 'post',
    path: '/company-leads',
    access: 'passenger',
    input: leadDetails,
    reply: leadSchema,
  },
  getOperatorFacts: {
    summary: 'Who runs the service, and where its driver app is',
    method: 'get',
    path: '/about',
    access: 'anyone',
    input: noInput,
    reply: operatorFactsSchema,
  },
} as const satisfies EndpointTable;
