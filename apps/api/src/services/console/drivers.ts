// Looking drivers up, and keeping one from dispatch.
import type { Parsed } from '@ohtli/contract';
import { searchDrivers } from '../../database/queries/console/drivers';
import { searchTrips } from '../../database/queries/console/trips';
import { found } from '../../errors/refusal';
import type { Context } from '../context';
import { closeOffer, offerAfterCommit } from '../dispatch/offers';
import { withLockedTrip } from '../trips/locked-trip';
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

/** Passes the trip on to the next driver at once. */
async function withdrawOffer(ctx: Context, driverId: string) {
  const where = { driverId, status: 'open' };
  const offer = await ctx.db.offers.findOne({ where });
  if (!offer) return;
  await withLockedTrip(ctx, { id: offer.tripId }, async (trip, transaction) => {
    await offer.reload({ transaction });
    if (offer.status !== 'open') return;
    await closeOffer(ctx, offer, 'lapsed', transaction);
    await trip.update({ dispatchAt: ctx.clock.now() }, { transaction });
    offerAfterCommit(ctx, trip, transaction);
  });
}

export async function setSuspension(
  ctx: Context,
  id: string,
  suspended: boolean
) {
  await found(await ctx.db.drivers.findByPk(id)).update({ suspended });
  if (suspended) await withdrawOffer(ctx, id);
}
