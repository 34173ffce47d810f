// Follows every live trip of hers, whichever screen she is on.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { followTrip } from '../api/live';
import { liveTripsQuery } from '../api/trips';

export function useLiveTrips(): void {
  const { data: trips = [] } = useQuery(liveTripsQuery);

  const ids = trips
    .map(({ id }) => id)
    .sort()
    .join();
  useEffect(() => {
    const stops = ids ? ids.split(',').map(followTrip) : [];
    return () => stops.forEach((stop) => stop());
  }, [ids]);
}
