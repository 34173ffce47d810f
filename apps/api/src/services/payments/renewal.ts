// A hold is honoured for three days, and a booking can be seven days ahead.
import { DAY_S, secondsBetween } from '@ohtli/contract';
import { enqueue, type Job } from '../job';
import type { Consequence } from '../trips/consequence';
import { enter, holdEntry } from './ledger';
import { processorOf } from './processor';

/** If the processor refuses, the ride goes on under the first hold. */
export const renewHoldJob: Job<{ tripId: string }> = {
  name: 'renew-hold',
  lane: 'payments',
  async run(ctx, { tripId }) {
    const hold = await ctx.db.holds.findOne({
      where: { tripId, state: 'held' },
    });
    if (!hold?.orderId) return;
    const { id: key, orderId, amount } = hold;
    const outcome = await processorOf(ctx).renew({ key, orderId, amount });
    if (outcome !== 'done') return;
    await ctx.db.transaction((tx) =>
      enter(ctx, holdEntry(hold, 'renewed', amount), tx)
    );
  },
};

export const renewOldHold: Consequence = async (ctx, trip, move, tx) => {
  const dispatched = move.from === 'scheduled' && move.to === 'searching';
  if (!dispatched || trip.paymentStatus !== 'authorized') return;
  if (secondsBetween(trip.requestedAt, ctx.clock.now()) <= 3 * DAY_S) return;
  await enqueue(ctx, renewHoldJob, { tripId: trip.id }, tx);
};
