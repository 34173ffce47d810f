// The operator's side of tickets and leads.
import { toE164, type Parsed } from '@ohtli/contract';
import { DEPOSIT_DOUBTS } from '../../database/models/money';
import {
  leadPage,
  searchTickets,
} from '../../database/queries/console/support';
import { found } from '../../errors/refusal';
import type { Context } from '../context';
import { answerTicket, closeTicket, threadOf } from '../support/tickets';

export const backlogOf = async ({ db }: Context) => ({
  support: await db.tickets.count({ where: { status: 'open' } }),
  transfers: await db.deposits.count({
    where: { status: [...DEPOSIT_DOUBTS] },
  }),
});

function meaningOf(typed: string) {
  const phone = toE164(typed);
  // No ticket is number 0.
  const [, digits = 0] = /^#? ?(\d{1,9})$/.exec(typed) ?? [];
  return phone ? { phone } : { number: Number(digits) };
}

export const ticketsMatching = (
  ctx: Context,
  { q, ...search }: Parsed<'findTickets'>
) => searchTickets(ctx.db, { ...search, ...(q && meaningOf(q)) });

export async function ticketDossier(ctx: Context, id: string) {
  const thread = await threadOf(ctx, { id });
  const { name, phone } = found(await ctx.db.users.findByPk(thread.userId));
  return { ...thread, passengerName: name, passengerPhone: phone };
}

export const answerAsOperator = (
  ctx: Context,
  answer: Parsed<'answerTicket'>
) => ctx.db.transaction((tx) => answerTicket(ctx, answer, tx));

export const closeAsOperator = (ctx: Context, id: string) =>
  ctx.db.transaction((tx) => closeTicket(ctx, id, tx));

export const companyLeads = (ctx: Context, page: Parsed<'listLeads'>) =>
  leadPage(ctx.db, page);
