// What the end of a trip means for its payment.
import {
  hasEnded,
  totalOf,
  type LedgerKind,
  type PaymentState,
} from '@ohtli/contract';
import { locking, type Tx } from '../../database/connection';
import type { TripRow } from '../../database/models/trips';
import type { Context } from '../context';
import type { Consequence } from '../trips/consequence';
import { openDue } from './dues';
import { beginStep } from './hold-steps';
import { enter } from './ledger';
import { sendReceipt } from './receipts';

type Settle = (ctx: Context, trip: TripRow, tx: Tx) => Promise<PaymentState>;

const settleHold: Settle = async (ctx, trip, tx) => {
  const hold = await ctx.db.holds.findOne({
    where: { tripId: trip.id },
    rejectOnEmpty: true,
    ...locking(tx),
  });
  const amount = totalOf(trip);
  if (amount === 0) {
    await beginStep(ctx, hold, { step: 'releasing' }, tx);
    return 'released';
  }
  await beginStep(ctx, hold, { step: 'capturing', amount }, tx);
  return 'authorized';
};

const settleDirectly: Settle = async (ctx, trip, tx) => {
  const amount = totalOf(trip);
  if (amount === 0) return 'released';
  await sendReceipt(ctx, trip, tx);

  const { id: tripId, paymentMethodId: methodId, paymentMethod } = trip;
  const paid = (kind: LedgerKind) =>
    enter(ctx, { tripId, methodId, kind, amount }, tx);
  const rode = trip.status === 'completed';
  if (paymentMethod.kind === 'corporate') {
    await paid('billed');
    return 'billed_to_company';
  }
  if (paymentMethod.kind === 'cash' && rode) {
    await paid('collected_cash');
    return 'collected_cash';
  }
  await openDue(ctx, trip, { amount, state: rode ? 'expected' : 'owed' }, tx);
  return trip.paymentStatus;
};

export const settlePayment: Consequence = async (ctx, trip, _move, tx) => {
  if (!hasEnded(trip.status)) return;
  const settle =
    trip.paymentStatus === 'authorized' ? settleHold : settleDirectly;
  const paymentStatus = await settle(ctx, trip, tx);
  await trip.update({ paymentStatus }, { transaction: tx });
};
