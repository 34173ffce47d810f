// Her live trips, and the ended ones that still have watchers or an emergency.
import type { Trip } from '@ohtli/contract';
import { useQueries, useQuery } from '@tanstack/react-query';
import { guardedTripsQuery } from '../api/safety';
import { liveTripsQuery, tripQuery } from '../api/trips';

export function useGuardedTrips(): Trip[] {
  const { data: live = [] } = useQuery(liveTripsQuery);
  const { data: guarded = [] } = useQuery(guardedTripsQuery);
  const ids = new Set([...live, ...guarded].map(({ id }) => id));
  return useQueries({ queries: [...ids].map(tripQuery) }).flatMap(
    ({ data }) => data ?? []
  );
}
