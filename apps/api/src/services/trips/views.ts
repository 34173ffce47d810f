// Her trips, as the app shows them.
import {
  hasEnded,
  isDriven,
  LIVE_STATUSES,
  TRIP_STATUSES,
  type Parsed,
  type Trip,
  type TripStatus,
} from '@ohtli/contract';
import { tripById, tripPage } from '../../database/queries/trips';
import { found } from '../../errors/refusal';
import type { Dated } from '../../utils/dated';
import { onePage } from '../../utils/paging';
import type { Context } from '../context';
import { Leg } from '../dispatch/leg';

export async function viewTrip(
  ctx: Context,
  id: string
): Promise<Dated<Trip> | undefined> {
  const trip = await tripById(ctx.db, id);
  if (!trip?.driverId || !trip.leg || !isDriven(trip.status)) {
    return trip && { ...trip, position: null };
  }
  const fix = await ctx.tracker.latestFix(trip.driverId);
  const position = fix && new Leg(id, trip.leg).measure(fix).position;
  return { ...trip, position: position ?? null };
}

/** Another passenger's trip is not found. */
export async function tripOf(ctx: Context, userId: string, id: string) {
  const trip = await viewTrip(ctx, id);
  return found(trip?.userId === userId ? trip : null);
}

function statusesIn(
  filter: Parsed<'listTrips'>['status']
): readonly TripStatus[] {
  if (filter === 'live') return LIVE_STATUSES;
  if (filter === 'ended') return TRIP_STATUSES.filter(hasEnded);
  return filter ? [filter] : TRIP_STATUSES;
}

export function tripsOf(
  ctx: Context,
  userId: string,
  { status, cursor }: Parsed<'listTrips'>
) {
  const statuses = statusesIn(status);
  return onePage((size) =>
    tripPage(ctx.db, { userId, statuses, cursor, size })
  );
}
