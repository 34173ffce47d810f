// Puts her at a spot in the demo city, and in the car while she rides.
import type { LatLng, ServerEvent } from '@ohtli/contract';
import type { AppServices } from '@ohtli/passenger/services';
import type { LiveFeed } from '@ohtli/passenger/services/live-feed';

export function standingAt(
  spot: LatLng,
  feed: LiveFeed
): Pick<AppServices, 'locator' | 'feed'> {
  let listener: ((position: LatLng) => void) | undefined;
  let aboard = false;
  const moveTo = ({ lat, lng }: LatLng) => listener?.({ lat, lng });

  function rideAlong(event: ServerEvent) {
    if (event.type === 'trip') {
      aboard = event.trip.status === 'in_progress';
      moveTo((aboard && event.trip.position) || spot);
    }
    if (event.type === 'position' && aboard) moveTo(event.position);
  }

  return {
    locator: {
      isAllowed: () => Promise.resolve(true),
      watch(onPosition) {
        listener = onPosition;
        moveTo(spot);
        return () => (listener = undefined);
      },
    },
    feed: {
      open: (app) =>
        feed.open({
          ...app,
          onEvent(event) {
            app.onEvent(event);
            rideAlong(event);
          },
        }),
    },
  };
}
