// A driver's answer to an offer.
import type { Tx } from '../../database/connection';
import type { OfferRecord } from '../../database/models/drivers';
import type { TripRecord } from '../../database/models/trips';
import { found, Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { withLockedTrip } from '../trips/locked-trip';
import { moveTrip } from '../trips/move-trip';
import { closeOffer, isSearching, offerAfterCommit } from './offers';
import { legFrom } from './positions';
import { publicProfile } from './public-profile';

/** An offer changes only under its trip's lock, so it is read again there. */
function underTripLock(
  ctx: Context,
  offer: OfferRecord,
  work: (trip: TripRecord, tx: Tx) => Promise<void>
) {
  return withLockedTrip(ctx, { id: offer.tripId }, async (trip, tx) => {
    await offer.reload({ transaction: tx });
    await work(trip, tx);
  });
}

const offerTo = async (ctx: Context, driverId: string, id: string) =>
  found(await ctx.db.offers.findOne({ where: { id, driverId } }));

export async function takeOffer(ctx: Context, driverId: string, id: string) {
  const offer = await offerTo(ctx, driverId, id);
  const [driver, car, offered] = await Promise.all([
    ctx.db.drivers.findByPk(driverId).then(found),
    ctx.tracker.latestFix(driverId).then(found),
    ctx.db.trips.findByPk(offer.tripId).then(found),
  ]);
  const leg = await legFrom(ctx, car, offered);

  await underTripLock(ctx, offer, async (trip, tx) => {
    // The driver may be asking again because the first reply was lost.
    if (
      offer.status === 'accepted' &&
      trip.driverId === driverId &&
      !trip.endedAt
    )
      return;
    const now = ctx.clock.now();
    if (
      offer.status !== 'open' ||
      now > offer.expiresAt ||
      !isSearching(trip, now)
    ) {
      throw new Refusal('offer_closed');
    }
    await offer.update({ status: 'accepted' }, { transaction: tx });
    const changes = { driverId, driver: publicProfile(driver), leg };
    await moveTrip(
      ctx,
      trip,
      { to: 'driver_assigned', actor: 'driver', changes },
      tx
    );
  });
}

function passOn(ctx: Context, offer: OfferRecord) {
  return underTripLock(ctx, offer, async (trip, tx) => {
    if (offer.status !== 'open') return;
    await closeOffer(ctx, offer, 'declined', tx);
    await trip.update({ dispatchAt: ctx.clock.now() }, { transaction: tx });
    offerAfterCommit(ctx, trip, tx);
  });
}

export async function turnOfferDown(
  ctx: Context,
  driverId: string,
  id: string
) {
  await passOn(ctx, await offerTo(ctx, driverId, id));
}

/** For a driver who leaves dispatch while an offer is open. */
export async function passOnOpenOffer(ctx: Context, driverId: string) {
  const offer = await ctx.db.offers.findOne({
    where: { driverId, status: 'open' },
  });
  if (offer) await passOn(ctx, offer);
}
