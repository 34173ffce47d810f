// The one function that changes a trip's status.
import {
  addSeconds,
  canMove,
  hasEnded,
  WAITS,
  type TripStatus,
} from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { TripRecord, TripRow } from '../../database/models/trips';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { followSearch } from '../dispatch/offers';
import { renewOldHold } from '../payments/renewal';
import { settlePayment } from '../payments/settlement';
import { SAFETY_CONSEQUENCES } from '../safety/duties';
import { textBookingNews } from './booking-news';
import type { Consequence, Move } from './consequence';
import { reviseTrip } from './locked-trip';
import { addToTotals } from './totals';

const CONSEQUENCES: Consequence[] = [
  followSearch,
  renewOldHold,
  settlePayment,
  textBookingNews,
  addToTotals,
  ...SAFETY_CONSEQUENCES,
];

/** The timestamp that a status sets, and the deadlines that it starts. */
function timesOf(
  status: TripStatus,
  trip: TripRow,
  now: Date
): Partial<TripRow> {
  switch (status) {
    case 'scheduled':
      return {
        deadlineAt: addSeconds(
          trip.scheduledFor ?? now,
          -WAITS.bookingDispatch
        ),
      };
    case 'searching':
      return {
        searchingAt: now,
        dispatchAt: now,
        deadlineAt: addSeconds(now, WAITS.search),
      };
    case 'driver_assigned':
      return { driverAssignedAt: now };
    case 'driver_arrived':
      return { driverArrivedAt: now };
    case 'in_progress':
      return { inProgressAt: now };
    case 'completed':
      return { completedAt: now };
    default:
      return {};
  }
}

/** `trip` is locked by `tx`, or new. */
export async function moveTrip(
  ctx: Context,
  trip: TripRecord,
  move: Move,
  tx: Tx
) {
  const from = trip.status;
  if (!canMove(from, move.to)) {
    throw new Refusal('wrong_trip_status', { details: { status: from } });
  }
  const now = ctx.clock.now();
  const changes = {
    status: move.to,
    deadlineAt: null,
    dispatchAt: null,
    endedAt: hasEnded(move.to) ? now : null,
    ...timesOf(move.to, trip, now),
    ...move.changes,
  };
  const driverId = trip.driverId ?? changes.driverId;
  await reviseTrip(ctx, trip, changes, tx);
  await ctx.db.tripEvents.create(
    {
      tripId: trip.id,
      version: trip.version,
      status: move.to,
      actor: move.actor,
      driverId,
      note: move.note,
      at: now,
    },
    { transaction: tx, returning: false }
  );
  for (const follow of CONSEQUENCES)
    await follow(ctx, trip, { ...move, from }, tx);
}
