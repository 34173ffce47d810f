// The steps that a driver takes a trip through.
import type { Parsed } from '@ohtli/contract';
import type { Context } from '../context';
import { checkPin } from '../safety/pin-check';
import { cancelForDriver } from '../trips/cancellation';
import { withLockedTrip } from '../trips/locked-trip';
import { moveTrip } from '../trips/move-trip';

type Step = 'driver_arrived' | 'in_progress' | 'completed';

export async function takeStep(
  ctx: Context,
  driverId: string,
  id: string,
  to: Step,
  pin?: string
) {
  const key = { id, driverId };
  const refusal = await withLockedTrip(ctx, key, async (trip, tx) => {
    // The driver may be asking again because the first reply was lost.
    if (trip.status === to) return;
    const wrongPin =
      to === 'in_progress' && (await checkPin(ctx, trip, pin, tx));
    if (wrongPin) return wrongPin;
    const { polyline, distanceM, durationS } = trip;
    const changes =
      to === 'in_progress' ? { leg: { polyline, distanceM, durationS } } : {};
    await moveTrip(ctx, trip, { to, actor: 'driver', changes }, tx);
  });
  if (refusal) throw refusal;
}

export function leaveTrip(
  ctx: Context,
  driverId: string,
  { id, reason }: Parsed<'abandonTrip'>
) {
  return withLockedTrip(ctx, { id, driverId }, (trip, tx) =>
    cancelForDriver(ctx, trip, { actor: 'driver', note: reason }, tx)
  );
}
