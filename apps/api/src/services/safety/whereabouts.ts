// Where a trip's car and its passenger were last known to be.
import type { Whereabouts } from '@ohtli/contract';
import type { TripRow } from '../../database/models/trips';
import type { Fix } from '../../database/queries/positions';
import type { Context } from '../context';

/** A position that was kept as JSON, with its instant a Date again. */
export const withDate = <Kept extends Whereabouts>(kept: Kept | null) =>
  kept && { ...(kept as Omit<Kept, 'at'>), at: new Date(kept.at) };

/** Frozen once the trip ends, or it would follow the driver's next ride. */
export async function carOf(ctx: Context, trip: TripRow): Promise<Fix | null> {
  if (trip.endedAt) return withDate(trip.finalPosition);
  if (!trip.driverId) return null;
  return (await ctx.tracker.latestFix(trip.driverId)) ?? null;
}

/** Known only while an emergency that she raised is open. */
export async function passengerOf(ctx: Context, trip: TripRow) {
  if (!trip.emergencyAt) return null;
  const alert = await ctx.db.safetyAlerts.findOne({
    where: { tripId: trip.id, kind: 'emergency', resolvedAt: null },
  });
  return withDate(alert?.passengerPosition ?? null);
}
