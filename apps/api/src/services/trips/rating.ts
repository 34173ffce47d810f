// Her rating of a completed trip.
import { isRatingOpen, type Parsed } from '@ohtli/contract';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { reviseTrip, withLockedTrip } from './locked-trip';
import { tripOf } from './views';

export async function saveRating(
  ctx: Context,
  userId: string,
  { id, rating, comment = null }: Parsed<'rateTrip'>
) {
  await withLockedTrip(ctx, { id, userId }, async (trip, tx) => {
    if (trip.rating !== null) throw new Refusal('already_rated');
    if (!isRatingOpen(trip, ctx.clock.now()))
      throw new Refusal('rating_closed');
    await reviseTrip(ctx, trip, { rating, comment }, tx);
  });
  return tripOf(ctx, userId, id);
}
