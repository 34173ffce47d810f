// No trip waits for ever: not for its hour, a driver, or a silent car.
import { secondsBetween, WAITS } from '@ohtli/contract';
import { raiseAlert } from '../safety/alerts';
import { cancelForDriver } from './cancellation';
import { tripDeadline } from './deadline';
import { reviseTrip } from './locked-trip';
import { moveTrip } from './move-trip';

const actor = 'system';

export const dispatchDueBookings = tripDeadline(
  `status = 'scheduled' and deadline_at <= $1`,
  (ctx, trip, tx) => moveTrip(ctx, trip, { to: 'searching', actor }, tx)
);

export const giveUpSearches = tripDeadline(
  `status = 'searching' and deadline_at <= $1`,
  (ctx, trip, tx) => moveTrip(ctx, trip, { to: 'no_driver', actor }, tx)
);

// Accepting, arriving and starting are signs of life too.
function driverSilentFor(seconds: number) {
  const since = `$1::timestamptz - interval '${seconds} seconds'`;
  return `ended_at is null
    and greatest(driver_assigned_at, driver_arrived_at, in_progress_at) <= ${since}
    and driver_id in (
      select driver_id from driver_positions where heard_at <= ${since})`;
}

/** After an outage every car looks silent, so they get time to reconnect. */
const silenceDeadline: typeof tripDeadline = (isDue, act) => {
  const sweep = tripDeadline(isDue, act);
  return async (ctx) => {
    const heardS = secondsBetween(ctx.tracker.listeningSince, ctx.clock.now());
    return ctx.bus.listening && heardS >= WAITS.silenceWhileFree
      ? sweep(ctx)
      : 0;
  };
};

export const dropSilentDrivers = silenceDeadline(
  `status in ('driver_assigned', 'driver_arrived')
    and ${driverSilentFor(WAITS.silenceBeforePickup)}`,
  (ctx, trip, tx) =>
    cancelForDriver(ctx, trip, { actor, note: 'driver_silent' }, tx)
);

export const flagStalledRides = silenceDeadline(
  // Once for each silence: a car that came back may vanish again.
  `status = 'in_progress'
    and (stalled_at is null or stalled_at < (
      select at from driver_positions where driver_id = trips.driver_id))
    and ${driverSilentFor(WAITS.silenceDuringRide)}`,
  async (ctx, trip, tx) => {
    await reviseTrip(ctx, trip, { stalledAt: ctx.clock.now() }, tx);
    await raiseAlert(ctx, trip, { kind: 'driver_silent' }, tx);
  }
);
