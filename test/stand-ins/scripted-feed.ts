// A live feed that plays a ride's events, each when the test calls for it.
import type {
  FeedListener,
  LiveFeed,
} from '@ohtli/passenger/services/live-feed';
import { approach, driver, NOW, route, trip } from './samples';

const position = (second: number, distanceM: number) => ({
  tripId: trip.id,
  lat: 19.427 - second / 1000,
  lng: -99.1677,
  heading: 180,
  at: new Date(Date.parse(NOW) + second * 1000).toISOString(),
  distanceM,
  etaS: distanceM / 5,
});

const assigned = {
  ...trip,
  version: 3,
  status: 'driver_assigned',
  driverId: driver.id,
  driver,
  driverAssignedAt: NOW,
  leg: approach,
  position: position(0, 1500),
};
const arrived = {
  ...assigned,
  version: 4,
  status: 'driver_arrived',
  driverArrivedAt: NOW,
  position: position(2, 0),
};
const started = {
  ...arrived,
  version: 5,
  status: 'in_progress',
  inProgressAt: NOW,
  leg: route,
  position: position(3, 4400),
};
const completed = {
  ...started,
  version: 6,
  status: 'completed',
  completedAt: NOW,
  endedAt: NOW,
  paymentStatus: 'collected_cash',
  position: null,
};

const SCRIPT = {
  assigned: { type: 'trip', trip: assigned },
  nearer: { type: 'position', position: position(1, 600) },
  arrived: { type: 'trip', trip: arrived },
  started: { type: 'trip', trip: started },
  completed: { type: 'trip', trip: completed },
};

export class ScriptedFeed implements LiveFeed {
  private listener?: FeedListener;
  subscribed = false;

  open(listener: FeedListener) {
    this.listener = listener;
    queueMicrotask(() => listener.onEvent({ type: 'ready' }));
    return {
      send: ({ type }) => (this.subscribed = type === 'subscribe'),
      close: () => (this.subscribed = false),
    };
  }

  play(step: keyof typeof SCRIPT) {
    if (!this.subscribed) throw new Error('The app is not following the trip');
    this.listener.onEvent(SCRIPT[step]);
  }
}
