// Placing a hold. It is written down before the processor hears of it, with a
// deadline, so a hold that no trip takes is released whatever goes wrong.
import {
  addSeconds,
  MINUTE_S,
  processedKindField,
  WAITS,
  type Lang,
} from '@ohtli/contract';
import { Op } from 'sequelize';
import { locking, type Tx } from '../../database/connection';
import type { HoldRecord } from '../../database/models/money';
import type { PayMethodRow } from '../../database/models/payments';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { appLink, cardPageUrl, waysBack } from './browser-links';
import { beginStep } from './hold-steps';
import { enter, holdEntry } from './ledger';
import { askProcessor } from './processor';

export interface Purchase {
  /** The id of a quote, or of a trip with a debt. */
  paysFor: string;
  amount: number;
  method: PayMethodRow;
  language: Lang;
  returnUrl?: string;
}

// Far longer than a call to the processor can take, so none is still on its way.
const UNCLAIMED_S = 2 * MINUTE_S;

/** Her row is locked by `tx`, so a second tap finds the first one's hold. */
export async function openHold(ctx: Context, purchase: Purchase, tx: Tx) {
  const { paysFor, amount, method } = purchase;
  const where = {
    paysFor,
    amount,
    methodId: method.id,
    state: 'open' as const,
  };
  const returnUrl = appLink(ctx, purchase.returnUrl).href;
  const hold =
    (await ctx.db.holds.findOne({ where, ...locking(tx) })) ??
    ctx.db.holds.build({ ...where, returnUrl });
  const soonest = addSeconds(ctx.clock.now(), UNCLAIMED_S);
  if (!hold.reviewAt || hold.reviewAt < soonest) hold.reviewAt = soonest;
  return hold.save({ transaction: tx });
}

/** While it is true, the quote's fare stands even if the quote has expired. */
export async function isBeingApproved(
  ctx: Context,
  paysFor: string,
  methodId: string
) {
  const approvalEndsAt = { [Op.gte]: ctx.clock.now() };
  const where = { paysFor, methodId, approvalEndsAt, state: ['open', 'held'] };
  return (await ctx.db.holds.count({ where })) > 0;
}

async function authorize(ctx: Context, hold: HoldRecord, purchase: Purchase) {
  const payer = {
    kind: processedKindField.parse(purchase.method.kind),
    token: purchase.method.processorToken,
    language: purchase.language,
    ...waysBack(ctx, hold.returnUrl),
  };
  const orderId =
    hold.orderId ??
    (await askProcessor(ctx, (it) =>
      it.openOrder(hold.id, hold.amount, payer)
    ));
  await hold.update({ orderId });
  return askProcessor(ctx, (it) =>
    payer.token && !hold.approvalUrl
      ? it.authorizeSaved(hold.id, orderId, payer)
      : it.authorizeApproved(hold.id, orderId)
  );
}

async function startApproval(ctx: Context, id: string, approvalUrl: string) {
  const approvalEndsAt = addSeconds(ctx.clock.now(), WAITS.approval);
  await ctx.db.holds.update(
    { approvalUrl, approvalEndsAt, reviewAt: approvalEndsAt },
    { where: { id, state: 'open', approvalUrl: null } }
  );
}

function releaseUnclaimed(ctx: Context, hold: HoldRecord) {
  return ctx.db.transaction(async (tx) => {
    await hold.reload(locking(tx));
    if (!hold.tripId) await beginStep(ctx, hold, { step: 'releasing' }, tx);
  });
}

/**
 * Has the processor hold the money, or refuses. `use` then claims the hold. If
 * it doesn't, the money is released.
 */
export async function withMoneyHeld<Result>(
  ctx: Context,
  hold: HoldRecord,
  purchase: Purchase,
  use: () => Promise<Result>
): Promise<Result> {
  const answer = await authorize(ctx, hold, purchase);
  if (answer.status === 'pending') throw new Refusal('payment_pending');
  if (answer.status === 'unapproved') {
    const url = hold.approvalUrl ?? answer.url ?? cardPageUrl(ctx, hold.id);
    await startApproval(ctx, hold.id, url);
    throw new Refusal('approval_required', { details: { url } });
  }
  try {
    if (answer.status === 'declined') throw new Refusal('payment_declined');
    return await use();
  } finally {
    if (!hold.tripId) await releaseUnclaimed(ctx, hold);
  }
}

export async function claimHold(
  ctx: Context,
  hold: HoldRecord,
  tripId: string,
  transaction: Tx
) {
  await hold.reload(locking(transaction));
  // It was given up while the processor kept us waiting.
  if (hold.state !== 'open') throw new Refusal('processor_unavailable');
  await hold.update({ tripId, state: 'held', reviewAt: null }, { transaction });
  await enter(ctx, holdEntry(hold, 'held', hold.amount), transaction);
}
