// Reaching the operator.
import type { supportEndpoints } from '@ohtli/contract';
import { saveLead } from '../services/support/leads';
import { operatorFacts } from '../services/support/operator-facts';
import {
  openTicket,
  replyAsPassenger,
  threadOf,
  ticketsOf,
} from '../services/support/tickets';
import type { Controller } from './handler';

export const supportController: Controller<typeof supportEndpoints> = {
  createTicket: (ctx, { caller, input }) => openTicket(ctx, caller.id, input),
  listTickets: (ctx, { caller, input }) =>
    ticketsOf(ctx, caller.id, input.cursor),
  getTicket: (ctx, { caller, input }) =>
    threadOf(ctx, { id: input.id, userId: caller.id }),
  replyToTicket: (ctx, { caller, input }) =>
    replyAsPassenger(ctx, caller.id, input),
  submitCompanyLead: (ctx, { caller, input }) =>
    saveLead(ctx, caller.id, input),
  getOperatorFacts: operatorFacts,
};
