// Where the cars are, and which of them are free.
import type { LatLng, Pose } from '@ohtli/contract';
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

const IS_FREE = `
  d.online and not d.suspended
  and not exists (
    select from trips where driver_id = d.id and ended_at is null)
  and not exists (
    select from offers where driver_id = d.id and status = 'open')`;

// A driver is asked once per search, and never again after leaving the trip.
const WAS_ASKED = `
  select o.driver_id from offers o join trips t on t.id = o.trip_id
  where t.id = $6 and (o.status = 'accepted' or o.created_at >= t.searching_at)`;

const NEAREST_FREE = `
  select car.* from unnest($1::uuid[]) as wanted(id), lateral (
    select d.id as "driverId", d.vehicle_type_id as "vehicleTypeId",
      p.lat, p.lng, p.heading
    from drivers d join driver_positions p on p.driver_id = d.id
    where d.vehicle_type_id = wanted.id and p.heard_at > $4 and ${IS_FREE}
      and d.id not in (${WAS_ASKED})
    order by (p.lat - $2) ^ 2 + ((p.lng - $3) * cosd($2)) ^ 2
    limit $5
  ) car`;

/** The nearest free cars of each type, as the crow flies. */
export function nearestFreeCars(db: Db, search: CarSearch, heardAfter: Date) {
  return db.rows<FreeCar>(NEAREST_FREE, [
    search.vehicleTypeIds,
    search.near.lat,
    search.near.lng,
    heardAfter,
    search.perType,
    search.forTripId ?? null,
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
    where dispatch_at <= $1 and ($3::uuid is null or id = $3)
    order by dispatch_at limit 20 for no key update skip locked))
  returning id, city_id as "cityId", vehicle_type_id as "vehicleTypeId", pickup`;

/** Takes the searches that are due, and keeps other servers off them `until`. */
export function claimSearches(
  db: Db,
  { now, until, tripId }: { now: Date; until: Date; tripId?: string }
) {
  return db.rows<Search>(CLAIM_SEARCHES, [now, until, tripId ?? null]);
}
