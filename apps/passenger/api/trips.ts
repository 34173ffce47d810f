// Her trips. Whatever brings one, an older version never replaces a newer.
import {
  hasEnded,
  isLive,
  Refused,
  secondsBetween,
  type InputOf,
  type Trip,
} from '@ohtli/contract';
import { queryOptions } from '@tanstack/react-query';
import { notePosition, resetPosition } from '../store/positions';
import { useRideBookmark } from '../store/ride';
import { isRefusal } from '../utils/failures';
import { kept, queryCache } from './cache';
import { call } from './client';
import { recentPlacesQuery } from './places';

/** Every list of trips has a key that starts with this. */
export const TRIP_LISTS = ['trips'];

export const liveTripsQuery = queryOptions({
  ...kept,
  queryKey: [...TRIP_LISTS, 'live'],
  queryFn: async () => (await call('listTrips', { status: 'live' })).data,
  staleTime: 0,
  // A booking may fall due at any time.
  refetchInterval: 30_000,
});

/** Soonest first. She can't have more bookings than fit in a page. */
export const scheduledTripsQuery = queryOptions({
  ...kept,
  queryKey: [...TRIP_LISTS, 'scheduled'],
  async queryFn() {
    const { data } = await call('listTrips', { status: 'scheduled' });
    return data.sort((a, b) =>
      secondsBetween(b.scheduledFor ?? 0, a.scheduledFor ?? 0)
    );
  },
});

const tripKey = (id: string) => ['trip', id];

/** Takes a booking that fell due or was cancelled off its list, if it is there. */
function unlistBooking({ id, status }: Trip): boolean {
  const { queryKey } = scheduledTripsQuery;
  const bookings = queryCache.getQueryData(queryKey) ?? [];
  const others = bookings.filter((booking) => booking.id !== id);
  if (status === 'scheduled' || others.length === bookings.length) return false;
  queryCache.setQueryData(queryKey, others);
  return true;
}

const statusListeners = new Set<(trip: Trip) => void>();

/** Reports each step of a live trip, until the returned function is called. */
export function onStatusChange(listener: (trip: Trip) => void): () => void {
  statusListeners.add(listener);
  return () => void statusListeners.delete(listener);
}

function reportStep({ status: before }: Trip, trip: Trip): void {
  if (before !== trip.status && (isLive(before) || isLive(trip.status)))
    statusListeners.forEach((listener) => listener(trip));
}

/** The newer of this trip and the cached one, with what depends on it updated. */
function reconcile(trip: Trip): Trip {
  const known = queryCache.getQueryData<Trip>(tripKey(trip.id));
  if (known && known.version > trip.version) return known;
  if (known?.version !== trip.version) resetPosition(trip);
  else if (trip.position) notePosition(trip.position);
  if (known) reportStep(known, trip);

  const wasLive = queryCache
    .getQueryData(liveTripsQuery.queryKey)
    ?.some(({ id }) => id === trip.id);
  queryCache.setQueryData(liveTripsQuery.queryKey, (trips = []) => {
    const others = trips.filter(({ id }) => id !== trip.id);
    return isLive(trip.status) ? [trip, ...others] : others;
  });
  const changedOnceEnded =
    hasEnded(trip.status) &&
    (wasLive || (known && known.version < trip.version));
  if (unlistBooking(trip) || changedOnceEnded)
    void queryCache.invalidateQueries({ queryKey: TRIP_LISTS });
  return trip;
}

/** For a trip that came from the feed, or in reply to an action. */
export function keepTrip(trip: Trip): Trip {
  const newest = reconcile(trip);
  queryCache.setQueryData(tripKey(trip.id), newest);
  return newest;
}

export const tripQuery = (id: string) =>
  queryOptions({
    ...kept,
    queryKey: tripKey(id),
    queryFn: async () => reconcile(await call('getTrip', { id })),
  });

export async function requestTrip(
  order: InputOf<'requestTrip'>
): Promise<Trip> {
  const answered = () => useRideBookmark.setState({ unansweredQuoteId: null });
  useRideBookmark.setState({ unansweredQuoteId: order.quoteId });
  const trip = await call('requestTrip', order)
    .catch((error: unknown) => {
      if (error instanceof Refused && error.status < 500) answered();
      throw error;
    })
    .finally(() => void queryCache.invalidateQueries({ queryKey: TRIP_LISTS }));
  answered();
  void queryCache.invalidateQueries(recentPlacesQuery);
  return keepTrip(trip);
}

export const cancelTrip = async (input: InputOf<'cancelTrip'>): Promise<Trip> =>
  keepTrip(await call('cancelTrip', input));

export async function rateTrip(input: InputOf<'rateTrip'>): Promise<void> {
  try {
    keepTrip(await call('rateTrip', input));
  } catch (error) {
    if (!isRefusal(error, 'already_rated')) throw error;
    // This same rating may have been saved, and its reply lost.
    const { rating } = keepTrip(await call('getTrip', { id: input.id }));
    if (rating !== input.rating) throw error;
  }
}
