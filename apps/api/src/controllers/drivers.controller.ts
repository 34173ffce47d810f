// The driver app and its back office.
import type { driverEndpoints, partnerEndpoints } from '@ohtli/contract';
import type { Context } from '../services/context';
import { takeOffer, turnOfferDown } from '../services/dispatch/answers';
import { leaveTrip, takeStep } from '../services/dispatch/driving';
import { recordPosition } from '../services/dispatch/positions';
import {
  admitDriver,
  issueToken,
  withdrawToken,
} from '../services/dispatch/roster';
import { beginShift, endShift, shiftOf } from '../services/dispatch/shift';
import type { Controller } from './handler';

export const partnerController: Controller<typeof partnerEndpoints> = {
  listAllVehicleTypes: (ctx) =>
    ctx.cities.active.flatMap((city) =>
      city.vehicleTypes.map((type) => ({ ...type, cityName: city.name }))
    ),
  publishDriver: (ctx, { input }) => admitDriver(ctx, input),
  issueDriverToken: (ctx, { input }) => issueToken(ctx, input.id),
  withdrawDriverToken: (ctx, { input }) => withdrawToken(ctx, input.id),
};

const thenShift =
  <Input>(
    act: (ctx: Context, driverId: string, input: Input) => Promise<void>
  ) =>
  async (
    ctx: Context,
    { caller, input }: { caller: { id: string }; input: Input }
  ) => {
    await act(ctx, caller.id, input);
    return shiftOf(ctx, caller.id);
  };

export const driversController: Controller<typeof driverEndpoints> = {
  getShift: (ctx, { caller }) => shiftOf(ctx, caller.id),
  reportPosition: (ctx, { caller, input }) =>
    recordPosition(ctx, caller.id, input),
  goOnline: thenShift(beginShift),
  goOffline: thenShift(endShift),
  acceptOffer: thenShift((ctx, driverId, { id }) =>
    takeOffer(ctx, driverId, id)
  ),
  declineOffer: thenShift((ctx, driverId, { id }) =>
    turnOfferDown(ctx, driverId, id)
  ),
  arriveAtPickup: thenShift((ctx, driverId, { id }) =>
    takeStep(ctx, driverId, id, 'driver_arrived')
  ),
  startTrip: thenShift((ctx, driverId, { id, pin }) =>
    takeStep(ctx, driverId, id, 'in_progress', pin)
  ),
  completeTrip: thenShift((ctx, driverId, { id }) =>
    takeStep(ctx, driverId, id, 'completed')
  ),
  abandonTrip: thenShift(leaveTrip),
};
