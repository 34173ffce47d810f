// Where a request leads once it has made a trip, even if its reply was lost.
import type { TripSummary } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { liveTripsQuery, scheduledTripsQuery } from '../api/trips';
import { clearRideDraft, useRideBookmark } from '../store/ride';
import { toastDone } from '../utils/toast';
import { useScreens } from './useScreens';

export function useShowNewTrip(): (trip: TripSummary) => void {
  const { t } = useTranslation();
  const screens = useScreens();
  return ({ id: tripId, status }) => {
    if (status === 'scheduled') {
      toastDone(t('booking.booked'));
      screens.popTo('Tabs', { screen: 'Trips', params: { list: 'scheduled' } });
    } else {
      screens.startOver('Trip', { tripId });
    }
    clearRideDraft();
  };
}

/** Looks among her trips for the one that an unanswered request made. */
export function useUnansweredRequest(): void {
  const quoteId = useRideBookmark(({ unansweredQuoteId }) => unansweredQuoteId);
  const { data: live = [] } = useQuery(liveTripsQuery);
  const { data: booked = [] } = useQuery(scheduledTripsQuery);
  const made = [...live, ...booked].find((trip) => trip.quoteId === quoteId);
  const show = useEffectEvent(useShowNewTrip());

  useEffect(() => {
    if (!made) return;
    useRideBookmark.setState({ unansweredQuoteId: null });
    show(made);
  }, [made]);
}
