// What the holder of a link can do. She writes nothing: the messages are fixed.
import { HOUR_S, isParcel, WAITS } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { TripRecord } from '../../database/models/trips';
import { found, Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { spendQuotas, type Quota } from '../quotas';
import { raiseAlert } from '../safety/alerts';
import { askIfWell } from '../safety/check-ins';
import { carOf } from '../safety/whereabouts';
import { withLockedTrip } from '../trips/locked-trip';
import { openLink } from './links';
import { watcherView } from './watcher-view';

const hourly = (key: string, limit: number): Quota => ({
  key,
  limit,
  windowS: HOUR_S,
  refusal: 'too_often',
});

export async function watchTrip(ctx: Context, token: string) {
  return watcherView(ctx, (await openLink(ctx, token)).tripId);
}

async function actOnTrip(
  ctx: Context,
  token: string,
  act: (trip: TripRecord, tx: Tx) => Promise<void>
) {
  const { tripId } = await openLink(ctx, token);
  await withLockedTrip(ctx, { id: tripId }, (trip, tx) => {
    // No one rides with a parcel.
    if (isParcel(trip)) throw new Refusal('not_found');
    return act(trip, tx);
  });
  return watcherView(ctx, tripId);
}

/** Counted by trip, so that more links don't mean more questions. */
export const askHer = (ctx: Context, token: string) =>
  actOnTrip(ctx, token, async (trip, tx) => {
    const pause: Quota = {
      key: `question ${trip.id}`,
      limit: 1,
      windowS: WAITS.watcherQuestion,
      refusal: 'asked_too_soon',
    };
    await spendQuotas(ctx, [pause, hourly(`questions ${trip.id}`, 5)], tx);
    await askIfWell(ctx, trip, 'watcher', tx);
  });

export const alertForHer = (ctx: Context, token: string) =>
  actOnTrip(ctx, token, async (trip, tx) => {
    if (await raiseAlert(ctx, trip, { kind: 'watcher' }, tx))
      await spendQuotas(ctx, [hourly(`watcher alerts ${trip.id}`, 3)], tx);
  });

export async function lastStreetOf(ctx: Context, token: string) {
  const link = await openLink(ctx, token);
  // Naming a street takes the router's time.
  await ctx.db.transaction((tx) =>
    spendQuotas(ctx, [hourly(`last street ${link.id}`, 600)], tx)
  );
  const car = await carOf(ctx, found(await ctx.db.trips.findByPk(link.tripId)));
  if (!car) return null;
  const streets = await ctx.map.roads.streetNamesAt(car);
  return {
    lat: car.lat,
    lng: car.lng,
    at: car.at,
    street: streets?.slice(0, 2).join(' y ') || null,
    city: ctx.cities.at(car)?.name ?? null,
  };
}
