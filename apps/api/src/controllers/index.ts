// A handler for every endpoint of the contract, or this fails to compile.
import type { Served } from '@ohtli/contract';
import { accountsController } from './accounts.controller';
import { consoleHandlers } from './console';
import { driversController, partnerController } from './drivers.controller';
import type { Controller } from './handler';
import { paymentsController } from './payments.controller';
import { placesController } from './places.controller';
import { safetyController, sharingController } from './safety.controller';
import { supportController } from './support.controller';
import { tripsController } from './trips.controller';

export const handlers: Controller<Served> = {
  ...accountsController,
  ...consoleHandlers,
  ...driversController,
  ...partnerController,
  ...paymentsController,
  ...placesController,
  ...safetyController,
  ...sharingController,
  ...supportController,
  ...tripsController,
};
