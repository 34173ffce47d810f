// Drivers as an operator sees them.
import { driverPublicSchema, WAITS } from '@ohtli/contract';
import type { ListedDriver, Streets } from '@ohtli/contract/console';
import type { Db } from '../../connection';
import { columns } from '../columns';
import { holding, readPage, type Listing } from './listing';

const IS_BUSY = `exists (
  select from trips where driver_id = d.id and ended_at is null)`;

const isListening = (now: string) => `d.online
  and p.heard_at > ${now}::timestamptz - interval '${WAITS.silenceWhileFree} seconds'`;

const dutyAt = (now: Date) => `case
  when d.suspended then 'suspended'
  when ${IS_BUSY} then 'busy'
  when ${isListening(`'${now.toISOString()}'`)} then 'free'
  else 'offline' end`;

const STARS = `
  select array[${[1, 2, 3, 4, 5].map((stars) => `count(*) filter (where rating = ${stars})`).join()}]::int[]
  from (
    select rating from trips where driver_id = d.id and rating is not null
    order by serial desc limit 500
  ) latest`;

const driversAt = (now: Date): Listing => ({
  select: `
    select ${columns('d', Object.keys(driverPublicSchema.shape))}, d.phone,
      c.name as "cityName", v.label as "vehicleLabel",
      ${dutyAt(now)} as duty, (${STARS}) as stars
    from drivers d
    join vehicle_types v on v.id = d.vehicle_type_id
    join cities c on c.id = v.city_id
    left join driver_positions p on p.driver_id = d.id`,
  table: 'drivers d',
  order: ['search_key(d.name)', 'd.id'],
  direction: 'asc',
});

interface DriverSearch {
  id?: string;
  duty?: ListedDriver['duty'];
  phone?: string;
  /** Or a plate. */
  name?: string | null;
  cursor?: string;
}

export const searchDrivers = (db: Db, search: DriverSearch, now: Date) =>
  readPage<ListedDriver>(
    db,
    driversAt(now),
    [
      ['d.id = ?', search.id],
      [`${dutyAt(now)} = ?`, search.duty],
      ['d.phone = ?', search.phone],
      holding('d.name || d.plate', search.name),
    ],
    search
  );

const WORKING_CARS = `
  select d.id as "driverId", p.lat, p.lng, p.heading, ${IS_BUSY} as busy
  from drivers d
  join vehicle_types v on v.id = d.vehicle_type_id
  join driver_positions p on p.driver_id = d.id
  where v.city_id = $1
    and (${IS_BUSY} or (${isListening('$2')} and not d.suspended))`;

export const workingCars = (db: Db, cityId: string, now: Date) =>
  db.rows<Streets['cars'][number]>(WORKING_CARS, [cityId, now]);
