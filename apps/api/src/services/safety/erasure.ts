// What sharing and safety forget when she deletes her account.
import type { Tx } from '../../database/connection';
import type { Context } from '../context';

const HER_TRIPS = 'trip_id in (select id from trips where user_id = $1)';

const ERASURES = [
  `update trips set boarding_pin = null, final_position = null, check_in = null,
     check_in_due_at = null, arrival_due_at = null
   where user_id = $1`,
  // That there was an alert is kept, and an open one stays open: whoever took
  // her phone must not be able to end it.
  `update safety_alerts set passenger_position = null, resolution = null
   where ${HER_TRIPS}`,
  'delete from safety_choices where user_id = $1',
];

/** Also closes every page that is open on one of her links. */
export async function eraseSafetyData(ctx: Context, userId: string, tx: Tx) {
  for (const sql of ERASURES) await ctx.db.rows(sql, [userId], tx);
  const links = await ctx.db.rows<{ tokenHash: string; closed: boolean }>(
    `delete from share_links where ${HER_TRIPS}
     returning token_hash as "tokenHash", closed`,
    [userId],
    tx
  );
  for (const { tokenHash, closed } of links) {
    if (!closed) await ctx.bus.publish('tokenEnded', { tokenHash }, tx);
  }
}
