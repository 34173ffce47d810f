// Keeps her trips on the phone current, even if she opens them only once offline.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { pastTripsQuery, tripTotalsQuery } from '../api/history';
import { scheduledTripsQuery } from '../api/trips';

const UNSHOWN = { notifyOnChangeProps: [] };

export function useKeptHistory(): void {
  useInfiniteQuery({ ...pastTripsQuery, ...UNSHOWN });
  useQuery({ ...scheduledTripsQuery, ...UNSHOWN });
  useQuery({ ...tripTotalsQuery, ...UNSHOWN });
}
