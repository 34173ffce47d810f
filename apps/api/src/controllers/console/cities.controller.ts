// Cities, their boundaries and their tariffs.
import type { cityEndpoints } from '@ohtli/contract/console';
import { keepBoundary } from '../../services/console/boundaries';
import {
  adjustCity,
  citySetup,
  editCity,
  editVehicleKind,
  everyCity,
  offerVehicleKind,
  openCity,
  startService,
  suggestedFactors,
} from '../../services/console/cities';
import type { Controller } from '../handler';

export const citiesController: Controller<typeof cityEndpoints> = {
  listCities: (ctx) => everyCity(ctx),
  inspectCity: (ctx, { input }) => citySetup(ctx, input.id),
  uploadBoundary: (ctx, { input }) => keepBoundary(ctx, input.file),
  addCity: (ctx, { input }) => openCity(ctx, input),
  changeCity: (ctx, { input }) => editCity(ctx, input),
  activateCity: (ctx, { input }) => startService(ctx, input.id),
  pauseCity: (ctx, { input }) => adjustCity(ctx, { ...input, active: false }),
  fitTrafficFactors: (ctx, { input }) => suggestedFactors(ctx, input.id),
  setTrafficFactors: (ctx, { input }) => adjustCity(ctx, input),
  addVehicleKind: (ctx, { input }) => offerVehicleKind(ctx, input),
  changeVehicleKind: (ctx, { input }) => editVehicleKind(ctx, input),
};
