// Each driver of a trip needs a new PIN, if she has chosen to use one.
import { randomInt } from 'node:crypto';
import { isParcel, LIMITS } from '@ohtli/contract';
import { locking, type Tx } from '../../database/connection';
import type { Context } from '../context';
import type { Consequence } from '../trips/consequence';
import { reviseTrip } from '../trips/locked-trip';

const newPin = () =>
  String(randomInt(10 ** LIMITS.pinDigits)).padStart(LIMITS.pinDigits, '0');

export const issuePin: Consequence = async (ctx, trip, move, transaction) => {
  if (move.to !== 'searching' || isParcel(trip)) return;
  const choices = await ctx.db.safetyChoices.findByPk(trip.userId, {
    transaction,
  });
  const boardingPin = choices?.boardingPin ? newPin() : null;
  await trip.update({ boardingPin, wrongPins: 0 }, { transaction });
};

/** Her choice also holds for the trips that she has yet to board. */
export async function applyPinChoice(
  ctx: Context,
  userId: string,
  wanted: boolean,
  tx: Tx
) {
  const trips = await ctx.db.trips.findAll({
    where: { userId, endedAt: null, inProgressAt: null },
    order: ['id'],
    ...locking(tx),
  });
  for (const trip of trips) {
    if (isParcel(trip) || wanted === Boolean(trip.boardingPin)) continue;
    await reviseTrip(ctx, trip, { boardingPin: wanted ? newPin() : null }, tx);
  }
}
