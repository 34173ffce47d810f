// Looking drivers up, and keeping one from dispatch.
import type { Parsed } from '@ohtli/contract';
import { searchDrivers } from '../../database/queries/console/drivers';
import { searchTrips } from '../../database/queries/console/trips';
import { found } from '../../errors/refusal';
import type { Context } from '../context';
import { passOnOpenOffer } from '../dispatch/answers';
import { phoneOrName } from './phone-or-name';

export const driversMatching = (
  ctx: Context,
  { q, ...search }: Parsed<'findDrivers'>
) => searchDrivers(ctx.db, { ...search, ...phoneOrName(q) }, ctx.clock.now());

export async function driverDossier(ctx: Context, id: string) {
  const { data } = await searchDrivers(ctx.db, { id }, ctx.clock.now());
  return found(data[0]);
}

export const ratedTrips = (
  ctx: Context,
  { id, cursor }: Parsed<'listDriverRatings'>
) => searchTrips(ctx.db, { driverId: id, rated: true, cursor });

export async function setSuspension(
  ctx: Context,
  id: string,
  suspended: boolean
) {
  await found(await ctx.db.drivers.findByPk(id)).update({ suspended });
  if (suspended) await passOnOpenOffer(ctx, id);
}
