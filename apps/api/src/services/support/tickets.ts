// A ticket is a conversation between her and the operator.
import {
  LIMITS,
  type Parsed,
  type TicketReply,
  type TicketThread,
} from '@ohtli/contract';
import { locking, type Tx } from '../../database/connection';
import { insertTicket, ticketPage } from '../../database/queries/tickets';
import { found, Refusal } from '../../errors/refusal';
import type { Dated } from '../../utils/dated';
import { onePage } from '../../utils/paging';
import type { Context } from '../context';
import { enqueue } from '../job';
import { replyMailJob } from './operator-mail';

/** With a `userId`, someone else's ticket is not found. */
type TicketKey = { id: string; userId?: string };

export async function openTicket(
  ctx: Context,
  userId: string,
  details: Parsed<'createTicket'>
) {
  return found(await insertTicket(ctx.db, userId, details, ctx.clock.now()));
}

export const ticketsOf = (ctx: Context, userId: string, cursor?: string) =>
  onePage((size) => ticketPage(ctx.db, { userId, cursor, size }));

export async function threadOf(
  ctx: Context,
  where: TicketKey
): Promise<Dated<TicketThread>> {
  const ticket = found(await ctx.db.tickets.findOne({ where }));
  const replies = await ctx.db.ticketReplies.findAll({
    attributes: { exclude: ['ticketId'] },
    where: { ticketId: ticket.id },
    order: ['serial'],
    raw: true,
  });
  return { ...ticket.get(), replies };
}

async function addReply(
  ctx: Context,
  where: TicketKey,
  reply: Pick<TicketReply, 'author' | 'message'>,
  transaction: Tx
) {
  const ticket = found(
    await ctx.db.tickets.findOne({ where, ...locking(transaction) })
  );
  const now = ctx.clock.now();
  const status = reply.author === 'operator' ? 'answered' : 'open';
  await ticket.update({ status, updatedAt: now }, { transaction });
  return ctx.db.ticketReplies.create(
    { ...reply, ticketId: ticket.id, createdAt: now },
    { transaction }
  );
}

/** Also to a closed ticket: if she has more to say, it wasn't settled. */
export async function replyAsPassenger(
  ctx: Context,
  userId: string,
  { id, message }: Parsed<'replyToTicket'>
) {
  const hers = { id, userId };
  await ctx.db.transaction(async (tx) => {
    const reply = await addReply(
      ctx,
      hers,
      { author: 'passenger', message },
      tx
    );
    const count = await ctx.db.ticketReplies.count({
      where: { ticketId: id },
      transaction: tx,
    });
    const limit = LIMITS.ticketReplies;
    if (count > limit)
      throw new Refusal('ticket_too_long', { values: { limit } });
    await enqueue(ctx, replyMailJob, { replyId: reply.id }, tx);
  });
  return threadOf(ctx, hers);
}

export async function answerTicket(
  ctx: Context,
  { id, message }: { id: string; message: string },
  tx: Tx
) {
  await addReply(ctx, { id }, { author: 'operator', message }, tx);
}

export async function closeTicket(ctx: Context, id: string, transaction: Tx) {
  const [closed] = await ctx.db.tickets.update(
    { status: 'closed', updatedAt: ctx.clock.now() },
    { where: { id }, transaction }
  );
  if (closed === 0) throw new Refusal('not_found');
}
