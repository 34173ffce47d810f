// Trips as an operator sees them.
import { LIVE_STATUSES, type LatLng, type TripStatus } from '@ohtli/contract';
import {
  tripFactsSchema,
  tripLineSchema,
  type ListedTrip,
  type TripDossier,
  type TripGroup,
} from '@ohtli/contract/console';
import type { z } from 'zod';
import type { Dated } from '../../../utils/dated';
import type { Db } from '../../connection';
import { columns } from '../columns';
import { readPage, type Listing } from './listing';

export const PASSENGER_TAG = `u.name as "passengerName", u.phone as "passengerPhone"`;
const LINE = `${columns('t', Object.keys(tripLineSchema.shape))}, ${PASSENGER_TAG}`;

const TRIPS: Listing = {
  select: `select ${LINE} from trips t join users u on u.id = t.user_id`,
  table: 'trips t',
  order: ['t.serial'],
  direction: 'desc',
};

const STATUSES: Record<TripGroup, readonly TripStatus[]> = {
  live: LIVE_STATUSES,
  scheduled: ['scheduled'],
  completed: ['completed'],
  cancelled: ['cancelled_by_passenger', 'cancelled_by_driver'],
  no_driver: ['no_driver'],
};

export interface TripSearch {
  group?: TripGroup;
  driverId?: string;
  rated?: true;
  phone?: string;
  plate?: string;
  /** The first hexadecimal digits of an id, or all 32. */
  idDigits?: string;
  cursor?: string;
}

export function searchTrips(db: Db, search: TripSearch) {
  const { group, idDigits } = search;
  const unended = group === 'live' || group === 'scheduled';
  return readPage<Dated<ListedTrip>>(
    db,
    TRIPS,
    [
      ['t.status = any(?)', group && STATUSES[group]],
      unended ? 't.ended_at is null' : 'true',
      search.rated ? 't.rating is not null' : 'true',
      ['t.driver_id = ?', search.driverId],
      ['t.user_id = (select id from users where phone = ?)', search.phone],
      [`search_key(t.driver->>'plate') = search_key(?)`, search.plate],
      ['t.id >= ?', idDigits?.padEnd(32, '0')],
      ['t.id <= ?', idDigits?.padEnd(32, 'f')],
    ],
    search
  );
}

// Materialized, so that no plan walks the whole history from its oldest trip.
const LONGEST_LIVE = `
  with live as materialized (
    select id, serial from trips
    where ended_at is null and city_id = $1 and status <> 'scheduled')
  select ${LINE}, (select count(*)::int from live) as "liveCount"
  from (select id from live order by serial limit 100) oldest
  join trips t using (id) join users u on u.id = t.user_id
  order by t.serial`;

export async function longestLiveTrips(db: Db, cityId: string) {
  const rows = await db.rows<Dated<ListedTrip> & { liveCount: number }>(
    LONGEST_LIVE,
    [cityId]
  );
  return {
    liveCount: rows[0]?.liveCount ?? 0,
    trips: rows.map(({ liveCount, ...trip }) => trip),
  };
}

type Facts = ListedTrip &
  z.infer<typeof tripFactsSchema> & { cityName: string };

const FACTS = `
  select ${LINE}, ${columns('t', Object.keys(tripFactsSchema.shape))},
    c.name as "cityName"
  from trips t join users u on u.id = t.user_id join cities c on c.id = t.city_id
  where t.id = $1`;

export async function tripFacts(db: Db, id: string) {
  const [facts] = await db.rows<Dated<Facts>>(FACTS, [id]);
  return facts;
}

export const statusHistory = (db: Db, tripId: string) =>
  db.rows<Dated<TripDossier['history'][number]>>(
    `select e.status, e.actor, d.name as "driverName", e.note, e.at
     from trip_events e left join drivers d on d.id = e.driver_id
     where e.trip_id = $1 order by e.version`,
    [tripId]
  );

export const riddenTrail = (db: Db, tripId: string) =>
  db.rows<LatLng>(
    `select p.lat, p.lng from trail_points p join trips t on t.id = p.trip_id
     where t.id = $1 and p.at >= t.in_progress_at order by p.at`,
    [tripId]
  );
