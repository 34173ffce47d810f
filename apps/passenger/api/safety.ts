// Her safety choices, and her answers to those who watch over her.
import type { InputOf, Trip } from '@ohtli/contract';
import { queryOptions } from '@tanstack/react-query';
import { kept, queryCache } from './cache';
import { call } from './client';
import { keepTrip, TRIP_LISTS } from './trips';

export const safetyQuery = queryOptions({
  ...kept,
  queryKey: ['safety'],
  queryFn: () => call('getSafety'),
});

export async function saveSafety(
  changes: InputOf<'saveSafety'>
): Promise<void> {
  const saved = await call('saveSafety', changes);
  await queryCache.cancelQueries(safetyQuery);
  queryCache.setQueryData(safetyQuery.queryKey, saved);
}

export const guardedTripsQuery = queryOptions({
  ...kept,
  queryKey: [...TRIP_LISTS, 'guarded'],
  queryFn: () => call('listGuardedTrips'),
  staleTime: 0,
  // A trip drops out an hour after its end.
  refetchInterval: ({ state }) => (state.data?.length ? 60_000 : false),
});

export const answerAllWell = async (id: string): Promise<Trip> =>
  keepTrip(await call('answerAllWell', { id }));

export const confirmSafeArrival = async (id: string): Promise<Trip> =>
  keepTrip(await call('confirmSafeArrival', { id }));
