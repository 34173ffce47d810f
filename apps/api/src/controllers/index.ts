// A handler for every endpoint of the contract, or this fails to compile.
import type { Endpoints } from '@ohtli/contract';
import { accountsController } from './accounts.controller';
import { driversController, partnerController } from './drivers.controller';
import type { Controller } from './handler';
import { paymentsController } from './payments.controller';
import { placesController } from './places.controller';
import { safetyController, sharingController } from './safety.controller';
import { tripsController } from './trips.controller';

export const handlers: Controller<Endpoints> = {
  ...accountsController,
  ...driversController,
  ...partnerController,
  ...paymentsController,
  ...placesController,
  ...safetyController,
  ...sharingController,
  ...tripsController,
};
