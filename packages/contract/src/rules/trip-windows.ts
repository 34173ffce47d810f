// What a passenger may do with a trip at a given moment, and at what cost.
import type { Tariff } from './fare';
import { WAITS } from './limits';
import { addSeconds, secondsBetween, type Moment } from './time';

export function isBookable(scheduledFor: Moment, now: Moment): boolean {
  const aheadS = secondsBetween(now, scheduledFor);
  return aheadS >= WAITS.bookingEarliest && aheadS <= WAITS.bookingLatest;
}

export const freeCancellationEnd = (driverAssignedAt: Moment): Date =>
  addSeconds(driverAssignedAt, WAITS.freeCancellation);

/** Free with no driver, and through the whole of second 120 with one. */
export function cancelFeeAt(
  trip: { driverAssignedAt: Moment | null; tariff: Tariff },
  now: Moment
): number {
  if (trip.driverAssignedAt === null) return 0;
  const second = Math.floor(secondsBetween(trip.driverAssignedAt, now));
  return second <= WAITS.freeCancellation ? 0 : trip.tariff.baseFare;
}

export const isRatingOpen = (
  trip: { completedAt: Moment | null },
  now: Moment
): boolean =>
  trip.completedAt !== null &&
  secondsBetween(trip.completedAt, now) <= WAITS.rating;
