// One trip, kept current by the live feed for as long as it is on screen.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { followTrip } from '../api/live';
import { tripQuery } from '../api/trips';
import { useConnection } from '../store/connection';

// Some networks let requests through and no socket.
const POLL_WITHOUT_FEED_MS = 5000;

export function useTrip(tripId: string) {
  const feedDown = useConnection(({ feedDown }) => feedDown);
  useEffect(() => followTrip(tripId), [tripId]);
  return useQuery({
    ...tripQuery(tripId),
    refetchInterval: feedDown && POLL_WITHOUT_FEED_MS,
  });
}
