// Positions reach the disk in batches.
import type { Pose } from '@ohtli/contract';
import type { Db, Tx } from '../connection';

export interface Fix extends Pose {
  at: Date;
}

export interface Sighting extends Fix {
  driverId: string;
  tripId: string | null;
  heardAt: Date;
}

const SAVE = `
  with seen as (
    select * from json_to_recordset($1) as seen(
      "driverId" uuid, "tripId" uuid, lat float8, lng float8, heading int,
      at timestamptz, "heardAt" timestamptz)
  ), trail as (
    insert into trail_points (trip_id, at, lat, lng, heading)
    select "tripId", at, lat, lng, heading from seen
    where "tripId" is not null
    on conflict do nothing
  )
  insert into driver_positions as p (driver_id, lat, lng, heading, at, heard_at)
  select distinct on ("driverId") "driverId", lat, lng, heading, at, "heardAt"
  from seen order by "driverId", at desc
  on conflict (driver_id) do update set
    lat = excluded.lat, lng = excluded.lng, heading = excluded.heading,
    at = excluded.at, heard_at = greatest(p.heard_at, excluded.heard_at)
  where excluded.at >= p.at`;

export async function saveSightings(db: Db, sightings: Sighting[]) {
  await db.rows(SAVE, [JSON.stringify(sightings)]);
}

export async function storedFix(db: Db, driverId: string, tx?: Tx) {
  const [fix] = await db.rows<Fix>(
    'select lat, lng, heading, at from driver_positions where driver_id = $1',
    [driverId],
    tx
  );
  return fix;
}
