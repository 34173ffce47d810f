// Stands in for a push vendor: news from the live feed becomes an in-app notice.
import type { Trip, TripStatus } from '@ohtli/contract';
import type { AppServices } from '@ohtli/passenger/services';
import type { TappedNotice } from '@ohtli/passenger/services/push-notifier';
import { useRideBookmark } from '@ohtli/passenger/store/ride';
import { statusName } from '@ohtli/passenger/utils/labels';
import { toastLeading } from '@ohtli/passenger/utils/toast';

export function withInAppNotices(services: AppServices): AppServices {
  const listeners = new Set<(message: TappedNotice) => void>();
  const statuses = new Map<string, TripStatus>();
  let registered = false;

  function notice(trip: Trip) {
    const { id: tripId, status } = trip;
    const before = statuses.get(tripId) ?? status;
    statuses.set(tripId, status);
    const isNews = status !== before && status !== 'cancelled_by_passenger';
    const isOnScreen = useRideBookmark.getState().openTripId === tripId;
    if (!registered || !isNews || isOnScreen) return;
    toastLeading(statusName(trip), () =>
      listeners.forEach((listener) => listener({ tripId }))
    );
  }

  return {
    ...services,
    push: {
      register: async () => void (registered = true),
      onMessage(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
    feed: {
      open: (app) =>
        services.feed.open({
          ...app,
          onEvent(event) {
            if (event.type === 'trip') notice(event.trip);
            app.onEvent(event);
          },
        }),
    },
  };
}
