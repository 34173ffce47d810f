// Looks at each position of a ride for a reason to check in. It works from
// memory: a ride costs one query when this server first sees it, and no more.
import { addSeconds, RideWatch, WAITS } from '@ohtli/contract';
import type { Fix } from '../../database/queries/positions';
import type { Context } from '../context';
import type { Track } from '../dispatch/tracker';
import { withLockedTrip } from '../trips/locked-trip';
import { askIfWell } from './check-ins';

const RECENT_TRAIL = `
  select p.lat, p.lng, p.heading, p.at
  from trail_points p join trips t on t.id = p.trip_id
  where t.id = $1 and p.at >= greatest(t.in_progress_at, $2) and p.at < $3
  order by p.at`;

/** So that a stop is timed across a restart, or a move to another server. */
async function resumeWatch(ctx: Context, tripId: string, until: Date) {
  const since = addSeconds(until, -WAITS.silenceDuringRide);
  const trail = await ctx.db
    .rows<Fix>(RECENT_TRAIL, [tripId, since, until])
    .catch((err: unknown) => {
      ctx.log.error({ err, tripId }, 'A ride is watched without its past');
      return [];
    });
  return new RideWatch(trail);
}

export async function lookOut(
  ctx: Context,
  track: Track,
  { tripId, fix, detourM }: { tripId: string; fix: Fix; detourM: number }
) {
  if (track.ride?.tripId !== tripId)
    track.ride = { tripId, watch: resumeWatch(ctx, tripId, fix.at) };
  const reason = (await track.ride.watch).see(fix, detourM);
  if (!reason) return;

  try {
    await withLockedTrip(ctx, { id: tripId }, async (trip, tx) => {
      if (!trip.arrivedSafelyAt) await askIfWell(ctx, trip, reason, tx);
    });
  } catch (error) {
    // A fresh watch will notice it again.
    delete track.ride;
    throw error;
  }
}
