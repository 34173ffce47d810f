// Finding a place, and what the service offers there.
import type { placeEndpoints } from '@ohtli/contract';
import { recentDropoffs } from '../database/queries/trips';
import { describeCityAt } from '../services/cities/describe-city';
import { carsAround } from '../services/dispatch/free-cars';
import { findPlaces, namePoint } from '../services/places/find-places';
import {
  forgetPlace,
  keepPlace,
  savedPlacesOf,
} from '../services/places/saved-places';
import type { Controller } from './handler';

export const placesController: Controller<typeof placeEndpoints> = {
  searchPlaces: (ctx, { input, language }) => findPlaces(ctx, input, language),
  getPlaceAt: (ctx, { input, language }) => namePoint(ctx, input, language),
  listRecentPlaces: (ctx, { caller }) => recentDropoffs(ctx.db, caller.id),
  listSavedPlaces: (ctx, { caller }) => savedPlacesOf(ctx, caller.id),
  savePlace: (ctx, { caller, input }) => keepPlace(ctx, caller.id, input),
  removeSavedPlace: (ctx, { caller, input }) =>
    forgetPlace(ctx, caller.id, input.id),
  getCityAt: (ctx, { input }) => describeCityAt(ctx, input),
  listVehicleTypes: (ctx, { input }) => ctx.cities.serving(input).vehicleTypes,
  listNearbyCars: (ctx, { input }) => carsAround(ctx, input),
};
