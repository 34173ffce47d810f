// A trip's money, fetched again whenever the trip changes.
import type { TripSummary } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryCache } from '../api/cache';
import { tripMoneyQuery } from '../api/payments';

export function useTripMoney({ id, version }: TripSummary) {
  useEffect(() => {
    // A read that is under way may be from before the change.
    const query = tripMoneyQuery(id);
    void queryCache
      .cancelQueries(query)
      .then(() => queryCache.invalidateQueries(query));
  }, [id, version]);
  return useQuery(tripMoneyQuery(id));
}
