// Crediting a deposit to a trip, and the deposits that wait for a person.
import { locking, type Tx } from '../../database/connection';
import { DEPOSIT_DOUBTS } from '../../database/models/money';
import { found, Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { reviseTrip } from '../trips/locked-trip';
import { closeDue, payableDue } from './dues';
import { enter } from './ledger';

/** Too little leaves the rest due. Too much is entered whole, to be refunded. */
export async function creditDeposit(
  ctx: Context,
  { tripId, amount }: { tripId: string; amount: number },
  tx: Tx
) {
  const trip = found(await ctx.db.trips.findByPk(tripId, locking(tx)));
  const due = await payableDue(ctx, tripId, tx);
  await enter(ctx, { tripId, kind: 'deposited', amount }, tx);
  const rest = due.amount - amount;
  if (rest > 0) await due.update({ amount: rest }, { transaction: tx });
  else await closeDue(due, tx);
  const paymentStatus = rest > 0 ? trip.paymentStatus : 'captured';
  await reviseTrip(ctx, trip, { paymentStatus }, tx);
}

/** Oldest first. */
export const waitingDeposits = (ctx: Context) =>
  ctx.db.deposits.findAll({
    attributes: { exclude: ['fingerprint'] },
    where: { status: [...DEPOSIT_DOUBTS] },
    order: ['date', 'fingerprint'],
    raw: true,
  });

async function lockWaiting(ctx: Context, id: string, tx: Tx) {
  const deposit = found(await ctx.db.deposits.findByPk(id, locking(tx)));
  if (!DEPOSIT_DOUBTS.some((doubt) => doubt === deposit.status)) {
    throw new Refusal('deposit_resolved');
  }
  return deposit;
}

export async function assignDeposit(
  ctx: Context,
  { id, tripId }: { id: string; tripId: string },
  transaction: Tx
) {
  const deposit = await lockWaiting(ctx, id, transaction);
  await creditDeposit(ctx, { tripId, amount: deposit.amount }, transaction);
  await deposit.update({ status: 'assigned', tripId }, { transaction });
}

export async function dismissDeposit(ctx: Context, id: string, tx: Tx) {
  const deposit = await lockWaiting(ctx, id, tx);
  await deposit.update({ status: 'dismissed' }, { transaction: tx });
}
