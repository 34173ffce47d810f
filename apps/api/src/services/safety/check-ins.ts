// Asking her whether all is well, and what follows from her answer or silence.
import { addSeconds, WAITS, type CheckInReason } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { TripRecord } from '../../database/models/trips';
import type { Context } from '../context';
import { tripDeadline } from '../trips/deadline';
import { reviseTrip, withLockedTrip } from '../trips/locked-trip';
import { tripOf } from '../trips/views';
import { raiseAlert } from './alerts';
import { textQuestion } from './passenger-texts';

export const NO_CHECK_IN = {
  checkIn: null,
  checkInAt: null,
  checkInDueAt: null,
};

/** A watcher's question has no deadline: the watcher decides what comes next. */
export async function askIfWell(
  ctx: Context,
  trip: TripRecord,
  checkIn: CheckInReason,
  tx: Tx
) {
  // Asking again must not put off the operator's alert.
  if (trip.checkInDueAt) return;
  // She has said that all is not well, and her app offers no way to answer.
  if (trip.emergencyAt) return;
  const checkInAt = ctx.clock.now();
  const checkInDueAt =
    checkIn === 'watcher' ? null : addSeconds(checkInAt, WAITS.checkInAnswer);
  await reviseTrip(ctx, trip, { checkIn, checkInAt, checkInDueAt }, tx);
  await textQuestion(ctx, trip, tx);
}

export async function sayAllIsWell(ctx: Context, userId: string, id: string) {
  await withLockedTrip(ctx, { id, userId }, async (trip, tx) => {
    if (!trip.checkIn) return;
    await reviseTrip(
      ctx,
      trip,
      { ...NO_CHECK_IN, allWellAt: ctx.clock.now() },
      tx
    );
  });
  return tripOf(ctx, userId, id);
}

/** Whatever the trip's status: a driver can't end a check-in by ending the ride. */
export const escalateCheckIns = tripDeadline(
  'check_in_due_at <= $1',
  async (ctx, trip, tx) => {
    await trip.update({ checkInDueAt: null }, { transaction: tx });
    await raiseAlert(ctx, trip, { kind: 'check_in_unanswered' }, tx);
  }
);
