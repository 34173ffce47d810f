// Everything the server does unasked.
import { offerTrips } from '../services/dispatch/offers';
import type { Job } from '../services/job';
import { reviewHolds } from '../services/payments/hold-reviews';
import { holdStepJob } from '../services/payments/hold-steps';
import { forgetTokenJob } from '../services/payments/methods';
import { receiptJob } from '../services/payments/receipts';
import { renewHoldJob } from '../services/payments/renewal';
import { SAFETY_DEADLINES, SAFETY_JOBS } from '../services/safety/duties';
import {
  mailNewTickets,
  SUPPORT_JOBS,
} from '../services/support/operator-mail';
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
  reviewHolds,
  mailNewTickets,
  ...SAFETY_DEADLINES,
];

export const JOBS: Job<object>[] = [
  bookingNewsJob,
  forgetTokenJob,
  holdStepJob,
  receiptJob,
  renewHoldJob,
  ...SAFETY_JOBS,
  ...SUPPORT_JOBS,
];
