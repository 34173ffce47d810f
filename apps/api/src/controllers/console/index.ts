// A handler for every console endpoint. Each that changes something is put on
// the record here, so a new one can't be forgotten.
import {
  consoleEndpoints,
  UNRECORDED,
  type ChangeName,
  type ConsoleEndpoints,
  type ConsoleName,
} from '@ohtli/contract/console';
import type { Context } from '../../services/context';
import { onTheRecord } from '../../services/operators/audit-trail';
import type { Asked, Controller } from '../handler';
import { alertsController } from './alerts.controller';
import { citiesController } from './cities.controller';
import { companiesController, transfersController } from './money.controller';
import { operatorsController } from './operators.controller';
import {
  fleetController,
  nowController,
  tripDeskController,
} from './rides.controller';
import { helpDeskController } from './support.controller';

const handlers: Controller<ConsoleEndpoints> = {
  ...alertsController,
  ...citiesController,
  ...companiesController,
  ...fleetController,
  ...helpDeskController,
  ...nowController,
  ...operatorsController,
  ...transfersController,
  ...tripDeskController,
};

type ChangeHandler = (ctx: Context, asked: Asked<ChangeName>) => unknown;

const isChange = (name: ConsoleName) =>
  consoleEndpoints[name].method !== 'get' &&
  !UNRECORDED.some((unrecorded) => unrecorded === name);

const recorded =
  (action: string, handle: ChangeHandler): ChangeHandler =>
  (ctx, asked) =>
    onTheRecord(
      ctx,
      { action, operatorId: asked.caller.id, input: asked.input },
      () => handle(ctx, asked)
    );

export const consoleHandlers = Object.fromEntries(
  Object.entries(handlers).map(([name, handle]) => [
    name,
    isChange(name as ConsoleName)
      ? recorded(name, handle as ChangeHandler)
      : handle,
  ])
) as typeof handlers;
