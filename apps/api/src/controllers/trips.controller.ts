// From a fare to a rating.
import type { tripEndpoints } from '@ohtli/contract';
import { cancelForPassenger } from '../services/trips/cancellation';
import { quoteRide } from '../services/trips/quotes';
import { saveRating } from '../services/trips/rating';
import { requestRide } from '../services/trips/request';
import { totalsOf } from '../services/trips/totals';
import { tripOf, tripsOf } from '../services/trips/views';
import type { Controller } from './handler';

export const tripsController: Controller<typeof tripEndpoints> = {
  createQuotes: (ctx, { caller, input }) => quoteRide(ctx, caller.id, input),
  requestTrip: (ctx, { caller, input }) => requestRide(ctx, caller, input),
  listTrips: (ctx, { caller, input }) => tripsOf(ctx, caller.id, input),
  getTripTotals: (ctx, { caller }) => totalsOf(ctx, caller.id),
  getTrip: (ctx, { caller, input }) => tripOf(ctx, caller.id, input.id),
  cancelTrip: (ctx, { caller, input }) =>
    cancelForPassenger(ctx, caller.id, input),
  rateTrip: (ctx, { caller, input }) => saveRating(ctx, caller.id, input),
};
