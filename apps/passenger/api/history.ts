// The trips that have ended, and what they add up to.
import type { TripSummary } from '@ohtli/contract';
import { queryOptions } from '@tanstack/react-query';
import { kept, queryCache } from './cache';
import { call } from './client';
import { allItems, pagedQuery } from './paging';
import { TRIP_LISTS } from './trips';

export const pastTripsQuery = pagedQuery([...TRIP_LISTS, 'past'], (cursor) =>
  call('listTrips', { status: 'ended', cursor })
);

export const tripTotalsQuery = queryOptions({
  ...kept,
  queryKey: [...TRIP_LISTS, 'totals'],
  queryFn: () => call('getTripTotals'),
});

/** A trip as the history lists it, which is all but its route. */
export function listedTrip(id: string): TripSummary | undefined {
  const history = queryCache.getQueryData(pastTripsQuery.queryKey);
  return history && allItems(history).find((trip) => trip.id === id);
}
