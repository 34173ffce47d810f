// Every change to a trip happens under its row lock, and is announced.
import { locking, type Tx } from '../../database/connection';
import type { TripRecord, TripRow } from '../../database/models/trips';
import { found } from '../../errors/refusal';
import type { Context } from '../context';

/** With a `userId` or `driverId`, someone else's trip is not found. */
export type TripKey = { id: string; userId?: string; driverId?: string };

export function withLockedTrip<Result>(
  ctx: Context,
  where: TripKey,
  work: (trip: TripRecord, tx: Tx) => Promise<Result>
): Promise<Result> {
  return ctx.db.transaction(async (tx) => {
    const trip = await ctx.db.trips.findOne({ where, ...locking(tx) });
    return work(found(trip), tx);
  });
}

/** Saves changes as a new version, and tells her app and the drivers. */
export async function reviseTrip(
  ctx: Context,
  trip: TripRecord,
  changes: Partial<TripRow>,
  tx: Tx
) {
  const driverBefore = trip.driverId;
  trip.set({ ...changes, version: trip.version + 1 });
  await trip.save({ transaction: tx });
  await ctx.bus.publish('trip', { tripId: trip.id }, tx);
  for (const driverId of new Set([driverBefore, trip.driverId])) {
    if (driverId) await ctx.bus.publish('shift', { driverId }, tx);
  }
}
