// A driver's position, on its way to whoever follows the trip.
import {
  isDriven,
  secondsBetween,
  WAITS,
  type PositionReport,
} from '@ohtli/contract';
import type { TripRow } from '../../database/models/trips';
import type { Fix } from '../../database/queries/positions';
import { isUnroutable } from '../../maps/roads';
import { routeInTraffic } from '../cities/traffic';
import type { Context } from '../context';
import { lookOut } from '../safety/lookout';
import { reviseTrip, withLockedTrip } from '../trips/locked-trip';

const OFF_ROUTE_M = 75;
const REROUTE_EVERY_S = 15;

/** By road from the car to the trip's next stop. */
export async function legFrom(ctx: Context, car: Fix, trip: TripRow) {
  const stop = trip.status === 'in_progress' ? trip.dropoff : trip.pickup;
  const route = await ctx.map.roads.drive(car, stop);
  return routeInTraffic(route, ctx.cities.byId(trip.cityId), ctx.clock.now());
}

async function reroute(ctx: Context, id: string, car: Fix) {
  const before = await ctx.db.trips.findByPk(id);
  if (!before || !isDriven(before.status)) return;
  try {
    const leg = await legFrom(ctx, car, before);
    await withLockedTrip(ctx, { id }, async (trip, tx) => {
      if (trip.version === before.version)
        await reviseTrip(ctx, trip, { leg }, tx);
    });
  } catch (error) {
    // Off the streets, the old leg is the best there is.
    if (!isUnroutable(error)) throw error;
  }
}

/** Drops a position that is old, repeated or off the map. */
export async function recordPosition(
  ctx: Context,
  driverId: string,
  report: PositionReport
) {
  const { lat, lng, heading } = report;
  const now = ctx.clock.now();
  // A time in the future would make every true one after it look old.
  const at = new Date(
    Math.min(now.getTime(), new Date(report.at ?? now).getTime())
  );
  const track = ctx.tracker.trackOf(driverId);
  const isNews = !track.fix || at > track.fix.at;
  const isRecent = secondsBetween(at, now) <= WAITS.silenceWhileFree;
  if (!isNews || !isRecent || !ctx.map.covers(report)) return;

  const fix = { lat, lng, heading, at };
  track.fix = fix;
  const leg = await ctx.tracker.legOf(driverId);
  ctx.tracker.sightings.note({
    driverId,
    tripId: leg?.tripId ?? null,
    heardAt: now,
    ...fix,
  });
  if (!leg) return;

  const { position, offM } = leg.measure(fix);
  ctx.bus.stream('position', { ...position, at: at.toISOString() });
  if (
    offM > OFF_ROUTE_M &&
    secondsBetween(track.reroutedAt ?? 0, now) >= REROUTE_EVERY_S
  ) {
    track.reroutedAt = now;
    ctx.background.run('Rerouting', () => reroute(ctx, leg.tripId, fix));
  }
  const detourM = leg.detourM(fix, offM);
  if (detourM !== undefined)
    await lookOut(ctx, track, { tripId: leg.tripId, fix, detourM });
}
