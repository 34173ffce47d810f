// Cancelling, by either side.
import { cancelFeeAt, canMove, pesos, type Parsed } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { TripRecord } from '../../database/models/trips';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import type { Move } from './consequence';
import { withLockedTrip } from './locked-trip';
import { moveTrip } from './move-trip';
import { tripOf } from './views';

export async function cancelForPassenger(
  ctx: Context,
  userId: string,
  { id, acceptedFee, reason = null }: Parsed<'cancelTrip'>
) {
  const to = 'cancelled_by_passenger';
  await withLockedTrip(ctx, { id, userId }, async (trip, tx) => {
    // She may be asking again because the first reply was lost.
    if (trip.status === to) return;
    const fee = cancelFeeAt(trip, ctx.clock.now());
    if (fee > acceptedFee && canMove(trip.status, to)) {
      throw new Refusal('fee_changed', {
        values: { fee: pesos(fee) },
        details: { fee },
      });
    }
    const changes = { cancelFee: fee, cancelReason: reason };
    await moveTrip(ctx, trip, { to, actor: 'passenger', changes }, tx);
  });
  return tripOf(ctx, userId, id);
}

const NO_DRIVER = {
  driverId: null,
  driver: null,
  leg: null,
  driverAssignedAt: null,
  driverArrivedAt: null,
};

/** The first time, the search starts afresh. The second ends the trip, free. */
export function cancelForDriver(
  ctx: Context,
  trip: TripRecord,
  why: Pick<Move, 'actor' | 'note'>,
  tx: Tx
) {
  const driverCancellations = trip.driverCancellations + 1;
  const move: Move =
    driverCancellations === 1
      ? {
          ...why,
          to: 'searching',
          changes: { driverCancellations, ...NO_DRIVER },
        }
      : { ...why, to: 'cancelled_by_driver', changes: { driverCancellations } };
  return moveTrip(ctx, trip, move, tx);
}
