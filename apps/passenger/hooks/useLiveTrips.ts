// Follows every live trip of hers, whichever screen she is on.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { followTrip } from '../api/live';
import { liveTripsQuery } from '../api/trips';
import { clearRideDraft, useRideBookmark } from '../store/ride';
import { useScreens } from './useScreens';

export function useLiveTrips(): void {
  const screens = useScreens();
  const { data: trips = [] } = useQuery(liveTripsQuery);

  const ids = trips
    .map(({ id }) => id)
    .sort()
    .join();
  useEffect(() => {
    const stops = ids ? ids.split(',').map(followTrip) : [];
    return () => stops.forEach((stop) => stop());
  }, [ids]);

  // A request whose reply was lost made a trip after all.
  const unanswered = useRideBookmark(
    ({ unansweredQuoteId }) => unansweredQuoteId
  );
  const tripId = trips.find(({ quoteId }) => quoteId === unanswered)?.id;
  useEffect(() => {
    if (!tripId) return;
    useRideBookmark.setState({ unansweredQuoteId: null });
    screens.startOver('Trip', { tripId });
    clearRideDraft();
  }, [tripId, screens]);
}
