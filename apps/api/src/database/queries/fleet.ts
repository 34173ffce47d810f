// Where the cars are, and which of them are free.
import { METRES_PER_DEGREE, type LatLng, type Pose } from '@ohtli/contract';
import type { Db, Tx } from '../connection';

export interface FreeCar extends Pose {
  driverId: string;
  vehicleTypeId: string;
}

export interface CarSearch {
  near: LatLng;
  vehicleTypeIds: string[];
  perType: number;
  /** Leaves out the drivers that this trip has already asked. */
  forTripId?: string;
}

// Each `offset 0` keeps a lookup by index. Otherwise, statistics from a quiet
// night get every car compared with every trip of the rush hour.
const IS_FREE = `
  d.online and not d.suspended
  and not exists (
    select from trips where driver_id = d.id and ended_at is null offset 0)
  and not exists (
    select from offers where driver_id = d.id and status = 'open' offset 0)`;

// A driver is asked once per search, and never again after leaving the trip.
const WAS_ASKED = `
  select o.driver_id from offers o join trips t on t.id = o.trip_id
  where t.id = $6 and (o.status = 'accepted' or o.created_at >= t.searching_at)`;

// In degrees of latitude, as is the radius `$7`.
const DISTANCE = `sqrt((p.lat - $2) ^ 2 + ((p.lng - $3) * cosd($2)) ^ 2)`;

const NEAREST_FREE = `
  with nearby as (
    select p.driver_id, p.lat, p.lng, p.heading, ${DISTANCE} as distance
    from driver_positions p
    where p.lat_cell between floor(($2 - $7::float8) * 100) and floor(($2 + $7) * 100)
      and p.lng_cell between floor(($3 - $7 / cosd($2)) * 100)
        and floor(($3 + $7 / cosd($2)) * 100)
      and p.heard_at > $4 and ${DISTANCE} <= $7)
  select "driverId", "vehicleTypeId", lat, lng, heading from (
    select d.id as "driverId", d.vehicle_type_id as "vehicleTypeId", p.*,
      row_number() over (partition by d.vehicle_type_id order by distance)
    from nearby p, lateral (
      select id, vehicle_type_id from drivers d
      where id = p.driver_id and vehicle_type_id = any($1) and ${IS_FREE}
      offset 0) d
    where d.id not in (${WAS_ASKED})
  ) ranked where row_number <= $5`;

/** The nearest free cars of each type, as the crow flies. */
export function nearestFreeCars(
  db: Db,
  search: CarSearch,
  { heardAfter, withinM }: { heardAfter: Date; withinM: number }
) {
  return db.rows<FreeCar>(NEAREST_FREE, [
    search.vehicleTypeIds,
    search.near.lat,
    search.near.lng,
    heardAfter,
    search.perType,
    search.forTripId ?? null,
    withinM / METRES_PER_DEGREE,
  ]);
}

const OPEN_OFFER = `
  insert into offers
    (id, trip_id, driver_id, status, eta_s, created_at, expires_at)
  select gen_random_uuid(), $1, d.id, 'open', $3, $4, $5
  from drivers d where d.id = $2 and ${IS_FREE}
  on conflict do nothing returning id`;

/** False if the driver is no longer free. */
export async function openOffer(
  db: Db,
  offer: {
    tripId: string;
    driverId: string;
    etaS: number;
    createdAt: Date;
    expiresAt: Date;
  },
  tx: Tx
): Promise<boolean> {
  const { tripId, driverId, etaS, createdAt, expiresAt } = offer;
  const values = [tripId, driverId, etaS, createdAt, expiresAt];
  return (await db.rows(OPEN_OFFER, values, tx)).length > 0;
}

export interface Search {
  id: string;
  cityId: string;
  vehicleTypeId: string;
  pickup: LatLng;
}

const CLAIM_SEARCHES = `
  update trips set dispatch_at = $2 where id = any(array(
    select id from trips
    where dispatch_at <= $1
    order by dispatch_at limit 20 for no key update skip locked))
  returning id, city_id as "cityId", vehicle_type_id as "vehicleTypeId", pickup`;

/** Takes the searches that are due, and keeps other servers off them `until`. */
export const claimSearches = (db: Db, now: Date, until: Date) =>
  db.rows<Search>(CLAIM_SEARCHES, [now, until]);
