// Which trips a passenger is following on a live socket, on any server. These
// times are the database's own: they measure a connection, not a rule.
import type { Db } from '../connection';
import type { TripRow } from '../models/trips';

export const RENEW_FOLLOWERS_S = 10;
// A server that died stops renewing its rows.
const FRESH = `seen_at > now() - interval '${RENEW_FOLLOWERS_S * 2.5} seconds'`;

export interface Follower {
  id: string;
  tripId: string;
}

export async function keepFollowers(db: Db, followers: Follower[]) {
  await db.rows(
    `insert into trip_followers (id, trip_id, seen_at)
     select id, "tripId", now()
     from json_to_recordset($1) as follower(id uuid, "tripId" uuid)
     on conflict (id) do update set seen_at = now()`,
    [JSON.stringify(followers)]
  );
}

/** A trip that lost a follower while a question or a driver waited for her. */
export type LeftWaiting = Pick<TripRow, 'id' | 'status' | 'checkIn'>;

const dropping = (condition: string) => `
  with dropped as (delete from trip_followers where ${condition} returning trip_id)
  select id, status, check_in as "checkIn" from trips
  where id in (select trip_id from dropped)
    and (check_in is not null or status = 'driver_arrived')`;

export const dropFollowers = (db: Db, ids: string[]) =>
  db.rows<LeftWaiting>(dropping('id = any($1)'), [ids]);

export const dropStaleFollowers = (db: Db) =>
  db.rows<LeftWaiting>(dropping(`not (${FRESH})`));

export async function isFollowed(db: Db, tripId: string) {
  const rows = await db.rows(
    `select id from trip_followers where trip_id = $1 and ${FRESH} limit 1`,
    [tripId]
  );
  return rows.length > 0;
}
