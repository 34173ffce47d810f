// Trips, drivers and the streets, as an operator watches over them.
import type {
  fleetEndpoints,
  nowEndpoints,
  tripDeskEndpoints,
} from '@ohtli/contract/console';
import {
  driverDossier,
  driversMatching,
  ratedTrips,
  setSuspension,
} from '../../services/console/drivers';
import { dayFigures, streetsOf } from '../../services/console/now';
import { forgiveDue, refundOnce } from '../../services/console/trip-money';
import {
  endForOperator,
  tripDossier,
  tripsMatching,
} from '../../services/console/trips';
import type { Controller } from '../handler';

export const nowController: Controller<typeof nowEndpoints> = {
  watchStreets: (ctx, { input }) => streetsOf(ctx, input.id),
  getDayFigures: (ctx, { input }) => dayFigures(ctx, input),
};

export const tripDeskController: Controller<typeof tripDeskEndpoints> = {
  findTrips: (ctx, { input }) => tripsMatching(ctx, input),
  inspectTrip: (ctx, { input }) => tripDossier(ctx, input.id),
  endStuckTrip: (ctx, { input }) => endForOperator(ctx, input),
  refundPayment: (ctx, { input }) => refundOnce(ctx, input),
  waiveDue: (ctx, { input }) => forgiveDue(ctx, input.id),
};

export const fleetController: Controller<typeof fleetEndpoints> = {
  findDrivers: (ctx, { input }) => driversMatching(ctx, input),
  inspectDriver: (ctx, { input }) => driverDossier(ctx, input.id),
  listDriverRatings: (ctx, { input }) => ratedTrips(ctx, input),
  suspendDriver: (ctx, { input }) => setSuspension(ctx, input.id, true),
  reinstateDriver: (ctx, { input }) => setSuspension(ctx, input.id, false),
};
