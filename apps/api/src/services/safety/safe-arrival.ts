// "Llegué bien": her own word that she arrived, apart from the driver's.
import { addSeconds, isParcel, WAITS } from '@ohtli/contract';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { enqueue } from '../job';
import { givenLinks } from '../sharing/links';
import type { Consequence } from '../trips/consequence';
import { tripDeadline } from '../trips/deadline';
import { reviseTrip, withLockedTrip } from '../trips/locked-trip';
import { tripOf } from '../trips/views';
import { NO_CHECK_IN } from './check-ins';
import { arrivalReminderJob } from './passenger-texts';

export async function confirmArrival(ctx: Context, userId: string, id: string) {
  await withLockedTrip(ctx, { id, userId }, async (trip, tx) => {
    if (trip.arrivedSafelyAt) return;
    // She need not wait for the driver to end the ride.
    if (!trip.inProgressAt || isParcel(trip))
      throw new Refusal('wrong_trip_status', {
        details: { status: trip.status },
      });
    const arrivedSafelyAt = ctx.clock.now();
    const changes = { ...NO_CHECK_IN, arrivalDueAt: null, arrivedSafelyAt };
    await reviseTrip(ctx, trip, changes, tx);
  });
  return tripOf(ctx, userId, id);
}

export const awaitSafeArrival: Consequence = async (ctx, trip, move, tx) => {
  if (move.to !== 'completed' || trip.arrivedSafelyAt || isParcel(trip)) return;
  const arrivalDueAt = addSeconds(ctx.clock.now(), WAITS.safeArrival);
  await trip.update({ arrivalDueAt }, { transaction: tx });
};

export const remindOfArrival = tripDeadline(
  'arrival_due_at <= $1',
  async (ctx, trip, tx) => {
    const changes = { arrivalDueAt: null };
    const links = trip.sharedAt ? await givenLinks(ctx, trip.id, tx) : [];
    if (links.length === 0) {
      await trip.update(changes, { transaction: tx });
      return;
    }
    // The new version tells open pages that they are still waiting.
    await reviseTrip(ctx, trip, changes, tx);
    await enqueue(ctx, arrivalReminderJob, { tripId: trip.id }, tx);
  }
);
