// A city at this moment, and over a day.
import type { Parsed } from '@ohtli/contract';
import { workingCars } from '../../database/queries/console/drivers';
import { dayTallies } from '../../database/queries/console/figures';
import { longestLiveTrips } from '../../database/queries/console/trips';
import { found } from '../../errors/refusal';
import { localDay } from '../../utils/zones';
import type { Context } from '../context';
import { cornersOf } from './boundaries';

export const streetsOf = async (ctx: Context, cityId: string) => ({
  corners: cornersOf(ctx.cities.byId(cityId).boundary),
  cars: await workingCars(ctx.db, cityId, ctx.clock.now()),
  ...(await longestLiveTrips(ctx.db, cityId)),
});

export async function dayFigures(ctx: Context, asked: Parsed<'getDayFigures'>) {
  const city = ctx.cities.byId(asked.id);
  const day = asked.day ?? localDay(city.timezone, ctx.clock.now());
  const tallies = await dayTallies(ctx.db, city, day);
  const tallyAt = (hour: number | null) =>
    tallies.find((tally) => tally.hour === hour);

  const { medianWaitS, income, co2OffsetKg } = found(tallyAt(null));
  const hours = Array.from({ length: 24 }, (_, hour) => {
    const { completed = 0, cancelled = 0, no_driver = 0 } = tallyAt(hour) ?? {};
    return { completed, cancelled, no_driver };
  });
  return { day, hours, medianWaitS, income, co2OffsetKg };
}
