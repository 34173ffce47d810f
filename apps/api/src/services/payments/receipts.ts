// A trip's money as she is told of it: in the app, and by e-mail if she has one.
import { methodThatPaid } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { TripRow } from '../../database/models/trips';
import { found } from '../../errors/refusal';
import { receiptMail } from '../../i18n/receipt-mail';
import type { Context } from '../context';
import { enqueue, type Job } from '../job';
import { dueOfTrip } from './dues';
import { timelineOf } from './ledger';

export async function moneyOfTrip(ctx: Context, userId: string, id: string) {
  found(
    await ctx.db.trips.findOne({ attributes: ['id'], where: { id, userId } })
  );
  return { due: await dueOfTrip(ctx, id), timeline: await timelineOf(ctx, id) };
}

export const receiptJob: Job<{ tripId: string }> = {
  name: 'receipt',
  lane: 'mail',
  async run(ctx, { tripId }) {
    const trip = await ctx.db.trips.findByPk(tripId, { rejectOnEmpty: true });
    const user = await ctx.db.users.findByPk(trip.userId);
    if (!user?.email) return;
    const { due, timeline } = await moneyOfTrip(ctx, user.id, tripId);
    const method = methodThatPaid(trip, timeline);
    await ctx.mail.send({
      to: user.email,
      ...receiptMail({ trip, method, due }, user.language),
    });
  },
};

export async function sendReceipt(ctx: Context, trip: TripRow, tx: Tx) {
  const user = await ctx.db.users.findByPk(trip.userId, {
    attributes: ['email'],
    transaction: tx,
  });
  if (user?.email) await enqueue(ctx, receiptJob, { tripId: trip.id }, tx);
}
