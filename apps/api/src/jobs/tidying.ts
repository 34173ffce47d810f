// Deletes what has expired and no one will ask for again.
import { addSeconds, DAY_S } from '@ohtli/contract';
import type { Context } from '../services/context';

// A quote outlives its expiry, so that asking with it gets a fresh fare.
const KEPT_S = 2 * DAY_S;

const JUST_DELETED = 'user_id in (select id from users where deleted_at > $1)';

const DELETIONS = [
  'delete from quotes where expires_at < $1',
  'delete from sign_in_codes where expires_at < $1',
  'delete from payment_setups where expires_at < $1',
  'delete from quotas where resets_at < $1',
  'delete from operator_sessions where expires_at < $1',
  'delete from boundary_uploads where uploaded_at < $1',
  // What another server was still writing as an account was deleted.
  `delete from quotes where ${JUST_DELETED}`,
  `delete from trail_points
   where trip_id in (select id from trips where ${JUST_DELETED})`,
];

export async function tidyUp(ctx: Context): Promise<void> {
  const before = addSeconds(ctx.clock.now(), -KEPT_S);
  for (const sql of DELETIONS) await ctx.db.rows(sql, [before]);
}
