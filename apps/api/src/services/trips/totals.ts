// Her completed trips and their CO2, added up as each ends, so that reading
// them costs the same however long her history is.
import type { ReplyOf } from '@ohtli/contract';
import type { Context } from '../context';
import type { Consequence } from './consequence';

const ADD = `
  insert into trip_totals as t (user_id, trips, co2_offset_kg) values ($1, 1, $2)
  on conflict (user_id) do update
    set trips = t.trips + 1, co2_offset_kg = t.co2_offset_kg + $2`;

const READ = `
  select trips, co2_offset_kg::float8 as "co2OffsetKg"
  from trip_totals where user_id = $1`;

export const addToTotals: Consequence = async (ctx, trip, move, tx) => {
  if (move.to !== 'completed') return;
  await ctx.db.rows(ADD, [trip.userId, trip.co2OffsetKg], tx);
};

export async function totalsOf(ctx: Context, userId: string) {
  const [totals] = await ctx.db.rows<ReplyOf<'getTripTotals'>>(READ, [userId]);
  return totals ?? { trips: 0, co2OffsetKg: 0 };
}
