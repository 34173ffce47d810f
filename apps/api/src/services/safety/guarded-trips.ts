// The trips that her app follows from whichever screen she is on.
import { addSeconds, LIMITS, WAITS } from '@ohtli/contract';
import type { Context } from '../context';

// After its end a trip can still have watchers, a question or an emergency.
const GUARDED = `
  select id from trips
  where user_id = $1 and (
    emergency_at is not null
    or (ended_at is null and (status <> 'scheduled' or shared_at is not null))
    or (ended_at > $2 and (shared_at is not null or check_in is not null)))
  order by serial desc limit ${LIMITS.pageSize}`;

export const guardedTripsOf = (ctx: Context, userId: string) =>
  ctx.db.rows<{ id: string }>(GUARDED, [
    userId,
    addSeconds(ctx.clock.now(), -WAITS.linkAfterTrip),
  ]);
