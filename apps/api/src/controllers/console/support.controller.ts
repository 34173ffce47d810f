// Tickets and leads.
import type { helpDeskEndpoints } from '@ohtli/contract/console';
import {
  answerAsOperator,
  backlogOf,
  closeAsOperator,
  companyLeads,
  ticketDossier,
  ticketsMatching,
} from '../../services/console/support';
import type { Controller } from '../handler';

export const helpDeskController: Controller<typeof helpDeskEndpoints> = {
  countBacklog: (ctx) => backlogOf(ctx),
  findTickets: (ctx, { input }) => ticketsMatching(ctx, input),
  inspectTicket: (ctx, { input }) => ticketDossier(ctx, input.id),
  answerTicket: (ctx, { input }) => answerAsOperator(ctx, input),
  closeTicket: (ctx, { input }) => closeAsOperator(ctx, input.id),
  listLeads: (ctx, { input }) => companyLeads(ctx, input),
};
