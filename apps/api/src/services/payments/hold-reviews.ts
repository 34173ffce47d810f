// Looking at a hold again: because its time is up, or the processor has news.
import type { IncomingHttpHeaders } from 'node:http';
import { Op } from 'sequelize';
import { locking } from '../../database/connection';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import type { Deadline } from '../trips/deadline';
import { beginStep, queueStep } from './hold-steps';
import { askProcessor } from './processor';

const BATCH = 50;

/** Releases holds that no trip took, and asks again about unfinished steps. */
export const reviewHolds: Deadline = async (ctx) => {
  const where = { reviewAt: { [Op.lte]: ctx.clock.now() } };
  if ((await ctx.db.holds.count({ where })) === 0) return 0;
  return ctx.db.transaction(async (tx) => {
    const holds = await ctx.db.holds.findAll({
      where,
      limit: BATCH,
      skipLocked: true,
      ...locking(tx),
    });
    for (const hold of holds) {
      if (hold.stepKey) await queueStep(ctx, hold, tx);
      else await beginStep(ctx, hold, { step: 'releasing' }, tx);
    }
    return holds.length;
  });
};

/**
 * A notice only makes us ask the processor, so one that is repeated, late or
 * out of order does no harm.
 */
export async function heedNotice(
  ctx: Context,
  headers: IncomingHttpHeaders,
  body: string
) {
  const notice = await askProcessor(ctx, (it) =>
    it.verifyNotice(headers, body)
  );
  if (!notice) throw new Refusal('unauthorized');
  const { orderId } = notice;
  if (!orderId) return;
  await ctx.db.transaction(async (tx) => {
    const hold = await ctx.db.holds.findOne({
      where: { orderId },
      ...locking(tx),
    });
    if (!hold || hold.state === 'open') return;
    // With no trip, this may be an authorization that landed after we gave up.
    if (!hold.tripId) await beginStep(ctx, hold, { step: 'releasing' }, tx);
    else if (hold.stepKey) await queueStep(ctx, hold, tx);
  });
}
