// What an operator can do about a trip's money. Each takes a trip locked by
// `tx`, as `withLockedTrip` gives it.
import { pesos } from '@ohtli/contract';
import { locking, type Tx } from '../../database/connection';
import type { TripRecord } from '../../database/models/trips';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { reviseTrip } from '../trips/locked-trip';
import { closeDue, payableDue } from './dues';
import { beginStep } from './hold-steps';
import { enter, entriesOf, netPaid, stateAfterRefund } from './ledger';

/**
 * Gives back `amount`, or all that was paid, and says how much. What a card or
 * PayPal paid goes back through the processor, and enters the ledger once it
 * has. The rest is entered at once: the operator returns or credits it.
 */
export async function refundTrip(
  ctx: Context,
  trip: TripRecord,
  asked: { amount?: number },
  tx: Tx
): Promise<number> {
  const tripId = trip.id;
  const hold = await ctx.db.holds.findOne({
    where: { tripId, state: ['captured', 'refunding'] },
    ...locking(tx),
  });
  if (hold?.state === 'refunding') throw new Refusal('refund_under_way');
  const entries = await entriesOf(ctx, tripId, tx);
  const paid = netPaid(entries);
  const { amount = paid } = asked;
  if (paid === 0 || amount <= 0) throw new Refusal('nothing_to_refund');
  if (amount > paid) {
    throw new Refusal('refund_too_large', {
      field: 'amount',
      values: { limit: pesos(paid) },
    });
  }

  const charged = netPaid(entries.filter(({ holdId }) => holdId));
  const byProcessor = Math.min(amount, charged);
  if (hold && byProcessor > 0) {
    await beginStep(ctx, hold, { step: 'refunding', amount: byProcessor }, tx);
  }
  const byOperator = amount - byProcessor;
  await enter(ctx, { tripId, kind: 'refunded', amount: byOperator }, tx);
  const paymentStatus = await stateAfterRefund(ctx, trip, tx);
  await reviseTrip(ctx, trip, { paymentStatus }, tx);
  return amount;
}

/** Forgives what is still due, and says how much that was. */
export async function waiveDebt(ctx: Context, trip: TripRecord, tx: Tx) {
  const due = await payableDue(ctx, trip.id, tx);
  const { tripId, amount } = due;
  await enter(ctx, { tripId, kind: 'waived', amount }, tx);
  await closeDue(due, tx);
  const paidPart = netPaid(await entriesOf(ctx, tripId, tx)) > 0;
  const paymentStatus = paidPart ? 'captured' : 'released';
  await reviseTrip(ctx, trip, { paymentStatus }, tx);
  return amount;
}
