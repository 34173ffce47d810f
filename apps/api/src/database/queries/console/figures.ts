// What the trips that ended on a city's day add up to.
import type { Db } from '../../connection';

interface Tally {
  /** Null in the row for the whole day. */
  hour: number | null;
  completed: number;
  cancelled: number;
  no_driver: number;
  medianWaitS: number | null;
  income: number;
  co2OffsetKg: number;
}

const TALLIES = `
  select hour,
    count(*) filter (where status = 'completed')::int as completed,
    count(*) filter (where status like 'cancelled%')::int as cancelled,
    count(*) filter (where status = 'no_driver')::int as no_driver,
    percentile_cont(0.5) within group (order by wait_s) as "medianWaitS",
    coalesce(sum(case when status = 'completed' then fare else cancel_fee end), 0)::float8
      as income,
    coalesce(sum(co2_offset_kg) filter (where status = 'completed'), 0)
      as "co2OffsetKg"
  from (
    select status, fare, cancel_fee, co2_offset_kg,
      date_part('hour', ended_at at time zone $3) as hour,
      case when scheduled_for is null
        then date_part('epoch', driver_arrived_at - requested_at) end as wait_s
    from trips
    where city_id = $1
      and ended_at >= $2::date::timestamp at time zone $3
      and ended_at < ($2::date + 1)::timestamp at time zone $3
  ) ended
  group by rollup (hour)`;

export const dayTallies = (
  db: Db,
  city: { id: string; timezone: string },
  day: string
) => db.rows<Tally>(TALLIES, [city.id, day, city.timezone]);
