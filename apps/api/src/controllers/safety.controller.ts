// Sharing a trip, watching one, and keeping safe on it.
import type { safetyEndpoints, sharingEndpoints } from '@ohtli/contract';
import { sayAllIsWell } from '../services/safety/check-ins';
import { changeSafety, safetyOf } from '../services/safety/choices';
import {
  declareEmergency,
  noteHerPosition,
} from '../services/safety/emergency';
import { guardedTripsOf } from '../services/safety/guarded-trips';
import { confirmArrival } from '../services/safety/safe-arrival';
import { linksOf, registerLink, revokeLink } from '../services/sharing/links';
import { shareWithContacts } from '../services/sharing/texted-links';
import {
  alertForHer,
  askHer,
  lastStreetOf,
  watchTrip,
} from '../services/sharing/watching';
import type { Controller } from './handler';

export const sharingController: Controller<typeof sharingEndpoints> = {
  createShareLink: (ctx, { caller, input }) =>
    registerLink(ctx, caller.id, input),
  listShareLinks: (ctx, { caller, input }) => linksOf(ctx, caller.id, input.id),
  textShareLinks: (ctx, { caller, input }) =>
    shareWithContacts(ctx, caller, input),
  revokeShareLink: (ctx, { caller, input }) =>
    revokeLink(ctx, caller.id, input.id),
  getSharedTrip: (ctx, { input }) => watchTrip(ctx, input.token),
  getLastStreet: (ctx, { input }) => lastStreetOf(ctx, input.token),
  askIfAllIsWell: (ctx, { input }) => askHer(ctx, input.token),
  alertOperator: (ctx, { input }) => alertForHer(ctx, input.token),
};

export const safetyController: Controller<typeof safetyEndpoints> = {
  getSafety: (ctx, { caller }) => safetyOf(ctx, caller.id),
  saveSafety: (ctx, { caller, input }) => changeSafety(ctx, caller.id, input),
  listGuardedTrips: (ctx, { caller }) => guardedTripsOf(ctx, caller.id),
  answerAllWell: (ctx, { caller, input }) =>
    sayAllIsWell(ctx, caller.id, input.id),
  confirmSafeArrival: (ctx, { caller, input }) =>
    confirmArrival(ctx, caller.id, input.id),
  raiseEmergency: (ctx, { caller, input }) =>
    declareEmergency(ctx, caller, input),
  reportOwnPosition: (ctx, { caller, input }) =>
    noteHerPosition(ctx, caller.id, input),
};
