// Everything the server does unasked.
import { offerTrips } from '../services/dispatch/offers';
import type { Job } from '../services/job';
import { bookingNewsJob } from '../services/trips/booking-news';
import type { Deadline } from '../services/trips/deadline';
import {
  dispatchDueBookings,
  dropSilentDrivers,
  flagStalledRides,
  giveUpSearches,
} from '../services/trips/timeouts';

export const DEADLINES: Deadline[] = [
  dispatchDueBookings,
  giveUpSearches,
  dropSilentDrivers,
  flagStalledRides,
  offerTrips,
];

export const JOBS: Job<object>[] = [bookingNewsJob];
