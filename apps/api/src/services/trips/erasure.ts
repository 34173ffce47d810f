// What her trips forget when she deletes her account. Each stays as a receipt:
// amounts, dates, distance and city.
import type { Tx } from '../../database/connection';
import type { Context } from '../context';

const HER_TRIPS = 'trip_id in (select id from trips where user_id = $1)';

// A tenth of a degree is about eleven kilometres.
const blurred = (stop: string) => `jsonb_build_object(
  'address', c.name,
  'lat', round((${stop}->>'lat')::numeric, 1),
  'lng', round((${stop}->>'lng')::numeric, 1))`;

const ERASURES = [
  `update trips t set
     pickup = ${blurred('pickup')}, dropoff = ${blurred('dropoff')},
     polyline = '', leg = null, music_preference = null,
     parcel_recipient_name = null, parcel_recipient_phone = null,
     parcel_notes = null, comment = null, cancel_reason = null
   from cities c where c.id = t.city_id and t.user_id = $1`,
  `update trip_events set note = null where note is not null and ${HER_TRIPS}`,
  `delete from trail_points where ${HER_TRIPS}`,
  'delete from quotes where user_id = $1',
];

export async function eraseTripDetails(ctx: Context, userId: string, tx: Tx) {
  for (const sql of ERASURES) await ctx.db.rows(sql, [userId], tx);
}
