// Offers a searching trip to one driver at a time, the nearest by road first.
import { addSeconds, WAITS } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { OfferRecord } from '../../database/models/drivers';
import type { TripRecord } from '../../database/models/trips';
import {
  claimSearches,
  openOffer,
  type Search,
} from '../../database/queries/fleet';
import type { Context } from '../context';
import type { Consequence } from '../trips/consequence';
import type { Deadline } from '../trips/deadline';
import { withLockedTrip } from '../trips/locked-trip';
import { carsByRoad } from './free-cars';

const CANDIDATES = 8;
// With no driver free, or if this server dies while looking.
const LOOK_AGAIN_S = 1;

export async function closeOffer(
  ctx: Context,
  offer: OfferRecord,
  status: OfferRecord['status'],
  tx: Tx
) {
  await offer.update({ status }, { transaction: tx });
  await ctx.bus.publish('shift', { driverId: offer.driverId }, tx);
}

const openOfferOf = (ctx: Context, tripId: string, transaction: Tx) =>
  ctx.db.offers.findOne({ where: { tripId, status: 'open' }, transaction });

export const isSearching = (trip: TripRecord, now: Date): boolean =>
  trip.status === 'searching' &&
  trip.deadlineAt !== null &&
  now <= trip.deadlineAt;

async function offerToNearest(ctx: Context, search: Search): Promise<boolean> {
  const cars = await carsByRoad(ctx, ctx.cities.byId(search.cityId), {
    near: search.pickup,
    vehicleTypeIds: [search.vehicleTypeId],
    perType: CANDIDATES,
    forTripId: search.id,
  });
  return withLockedTrip(ctx, { id: search.id }, async (trip, tx) => {
    const now = ctx.clock.now();
    if (!isSearching(trip, now)) return false;
    const open = await openOfferOf(ctx, trip.id, tx);
    if (open && now < open.expiresAt) return false;
    if (open) await closeOffer(ctx, open, 'lapsed', tx);

    const expiresAt = addSeconds(now, WAITS.offer);
    for (const { driverId, etaS } of cars) {
      const offer = {
        tripId: trip.id,
        driverId,
        etaS,
        createdAt: now,
        expiresAt,
      };
      if (!(await openOffer(ctx.db, offer, tx))) continue;
      await trip.update({ dispatchAt: expiresAt }, { transaction: tx });
      await ctx.bus.publish('shift', { driverId }, tx);
      return true;
    }
    return false;
  });
}

/** Looks for a driver for each trip whose turn it is. */
export const offerTrips: Deadline = async (ctx) => {
  const now = ctx.clock.now();
  let offered = 0;
  // Trips with no driver near must not keep the ones behind them waiting.
  for (;;) {
    const until = addSeconds(ctx.clock.now(), LOOK_AGAIN_S);
    const searches = await claimSearches(ctx.db, now, until);
    if (searches.length === 0) return offered;
    const made = await Promise.all(
      searches.map((search) => offerToNearest(ctx, search))
    );
    offered += made.filter(Boolean).length;
  }
};

/**
 * Spares her the wait for the next sweep. Should a sweep look at the same time,
 * the trip's lock lets only one of them make an offer.
 */
export function offerAfterCommit(ctx: Context, search: Search, tx: Tx) {
  tx.afterCommit(() =>
    ctx.background.run('Dispatch', () => offerToNearest(ctx, search))
  );
}

export const followSearch: Consequence = async (ctx, trip, move, tx) => {
  if (move.to === 'searching') offerAfterCommit(ctx, trip, tx);
  if (move.from !== 'searching') return;
  const open = await openOfferOf(ctx, trip.id, tx);
  if (open) await closeOffer(ctx, open, 'lapsed', tx);
};
