// Refunding a trip, and forgiving what is owed for it.
import type { Parsed } from '@ohtli/contract';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { refundTrip, waiveDebt } from '../payments/adjustments';
import { dueOfTrip } from '../payments/dues';
import { entriesOf, netPaid, timelineOf } from '../payments/ledger';
import { withLockedTrip } from '../trips/locked-trip';

export async function booksOf(ctx: Context, tripId: string) {
  const ledger = await timelineOf(ctx, tripId);
  return { ledger, paid: netPaid(ledger), due: await dueOfTrip(ctx, tripId) };
}

/** Sent twice, or by two operators at once, it refunds once. */
export const refundOnce = (
  ctx: Context,
  { id, amount, paid }: Parsed<'refundPayment'>
) =>
  withLockedTrip(ctx, { id }, async (trip, tx) => {
    if (netPaid(await entriesOf(ctx, id, tx)) !== paid)
      throw new Refusal('trip_moved_on');
    await refundTrip(ctx, trip, { amount }, tx);
  });

export const forgiveDue = (ctx: Context, id: string) =>
  withLockedTrip(ctx, { id }, async (trip, tx) => ({
    amount: await waiveDebt(ctx, trip, tx),
  }));
