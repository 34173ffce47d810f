// The traffic factors that a city's own trips suggest, for an operator to apply.
import { addSeconds, DAY_S } from '@ohtli/contract';
import { found } from '../../errors/refusal';
import type { Context } from '../context';
import { fitHourlyFactors, type TimedRide } from './traffic-factors';

/** Fewer trips say too little to change a fare by. */
export const FEWEST_TRIPS_TO_FIT = 20;
const RECENT_DAYS = 90;

const COMPLETED_RIDES = `
  select extract(hour from in_progress_at at time zone $2)::int as hour,
    free_flow_s as "freeFlowS",
    extract(epoch from completed_at - in_progress_at)::float8 as "drivenS"
  from trips
  where city_id = $1 and completed_at > $3 and completed_at > in_progress_at
  order by serial desc limit 20000`;

/** With too few trips, `factors` are the ones that the city has now. */
export async function fittedTrafficFactors(ctx: Context, cityId: string) {
  const city = found(await ctx.db.cities.findByPk(cityId));
  const rides = await ctx.db.rows<TimedRide>(COMPLETED_RIDES, [
    city.id,
    city.timezone,
    addSeconds(ctx.clock.now(), -RECENT_DAYS * DAY_S),
  ]);
  const fitted =
    rides.length >= FEWEST_TRIPS_TO_FIT ? fitHourlyFactors(rides) : undefined;
  return { factors: fitted ?? city.trafficFactors, tripCount: rides.length };
}
