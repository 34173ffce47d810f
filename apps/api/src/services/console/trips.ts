// Finding any trip, reading its whole story, and ending one that is stuck.
import {
  encodeLine,
  toE164,
  type Parsed,
  type TripStatus,
} from '@ohtli/contract';
import { searchAlerts } from '../../database/queries/console/alerts';
import {
  riddenTrail,
  searchTrips,
  statusHistory,
  tripFacts,
  type TripSearch,
} from '../../database/queries/console/trips';
import { found, Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { carOf } from '../safety/whereabouts';
import { withLockedTrip } from '../trips/locked-trip';
import { moveTrip } from '../trips/move-trip';
import { booksOf } from './trip-money';

/** A plate has at most seven characters, and an id is shown by its first eight. */
function meaningOf(typed: string): TripSearch {
  const phone = toE164(typed);
  if (phone) return { phone };
  const digits = typed.replace(/[\s#-]/g, '');
  return /^[\da-f]{8,32}$/i.test(digits)
    ? { idDigits: digits }
    : { plate: typed };
}

export const tripsMatching = (
  ctx: Context,
  { q, ...search }: Parsed<'findTrips'>
) => searchTrips(ctx.db, { ...search, ...(q && meaningOf(q)) });

export const alertsMatching = (ctx: Context, search: Parsed<'findAlerts'>) =>
  searchAlerts(ctx.db, search);

export async function tripDossier(ctx: Context, id: string) {
  const trip = found(await ctx.db.trips.findByPk(id));
  return {
    ...found(await tripFacts(ctx.db, id)),
    ...(await booksOf(ctx, id)),
    car: await carOf(ctx, trip),
    history: await statusHistory(ctx.db, id),
    trail: encodeLine(await riddenTrail(ctx.db, id)),
  };
}

/** Each of these is free for her, except a ride that she had begun. */
const ENDINGS: Partial<Record<TripStatus, TripStatus>> = {
  scheduled: 'cancelled_by_passenger',
  searching: 'no_driver',
  driver_assigned: 'cancelled_by_driver',
  driver_arrived: 'cancelled_by_driver',
  in_progress: 'completed',
};

export const endForOperator = (
  ctx: Context,
  { id, status, reason }: Parsed<'endStuckTrip'>
) =>
  withLockedTrip(ctx, { id }, (trip, tx) => {
    const to = ENDINGS[trip.status];
    if (!to || trip.status !== status) throw new Refusal('trip_moved_on');
    return moveTrip(ctx, trip, { to, actor: 'operator', note: reason }, tx);
  });
