// Turns a quote into a trip.
import {
  isLive,
  LIMITS,
  PARCEL_CODE,
  parcelDetails,
  type Parsed,
} from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { QuoteRow } from '../../database/models/trips';
import type { Rider } from '../../database/queries/callers';
import { checked, found, Refusal } from '../../errors/refusal';
import { lockUser } from '../accounts/lock-user';
import type { Context } from '../context';
import { usableMethod } from '../payments/methods';
import { moveTrip } from './move-trip';
import { quoteRide } from './quotes';
import { tripOf } from './views';

type Order = Parsed<'requestTrip'>;

async function tripIdFor(
  ctx: Context,
  userId: string,
  quoteId: string,
  tx?: Tx
) {
  const trip = await ctx.db.trips.findOne({
    attributes: ['id'],
    where: { quoteId, userId },
    transaction: tx,
  });
  return trip?.id;
}

/** Her quote, if it can still be ridden. An expired one comes back renewed. */
async function standingQuote(
  ctx: Context,
  userId: string,
  id: string
): Promise<QuoteRow> {
  const quote = found(
    await ctx.db.quotes.findOne({ where: { id, userId }, raw: true })
  );
  const { vehicleTypeId } = quote;
  const city = ctx.cities.serving(quote.pickup, 'pickup');
  ctx.cities.serving(quote.dropoff, 'dropoff');
  if (!city.vehicleTypes.some((type) => type.id === vehicleTypeId)) {
    throw new Refusal('vehicle_type_unavailable');
  }
  if (ctx.clock.now() <= quote.expiresAt) return quote;

  const { quotes } = await quoteRide(ctx, userId, quote);
  const fresh = quotes.find((each) => each.vehicleTypeId === vehicleTypeId);
  throw new Refusal('quote_expired', { details: { quote: fresh } });
}

/** One live trip, and ten bookings. A stalled ride no longer counts. */
async function ensureRoom(
  ctx: Context,
  { userId, scheduledFor }: QuoteRow,
  tx: Tx
) {
  const open = await ctx.db.trips.findAll({
    attributes: ['id', 'status'],
    where: { userId, endedAt: null, stalledAt: null },
    transaction: tx,
  });
  const live = open.filter(({ status }) => isLive(status));
  if (!scheduledFor && live[0]) {
    throw new Refusal('trip_in_progress', { details: { tripId: live[0].id } });
  }
  if (scheduledFor && open.length - live.length >= LIMITS.bookings) {
    throw new Refusal('too_many_bookings', {
      values: { limit: LIMITS.bookings },
    });
  }
}

async function createTrip(ctx: Context, rider: Rider, order: Order) {
  const quote = await standingQuote(ctx, rider.id, order.quoteId);
  const parcel =
    quote.vehicleType.code === PARCEL_CODE && checked(parcelDetails, order);
  const city = ctx.cities.byId(quote.cityId);
  const { kind, label, last4 } = await usableMethod(
    ctx,
    rider.id,
    order.paymentMethodId,
    city
  );
  const { musicPreference = rider.musicPreference } = order;
  const { id: quoteId, ...terms } = quote;

  return ctx.db.transaction(async (tx) => {
    await lockUser(ctx, rider.id, tx);
    const madeMeanwhile = await tripIdFor(ctx, rider.id, quoteId, tx);
    if (madeMeanwhile) return madeMeanwhile;
    await ensureRoom(ctx, quote, tx);

    const trip = ctx.db.trips.build({
      ...terms,
      ...(parcel || { musicPreference }),
      quoteId,
      status: 'quoted',
      version: 0,
      paymentMethodId: order.paymentMethodId,
      paymentMethod: { kind, label, last4 },
      paymentStatus: kind === 'transfer' ? 'awaiting_transfer' : 'pending',
      requestedAt: ctx.clock.now(),
    });
    const steps = quote.scheduledFor
      ? (['scheduled'] as const)
      : (['requested', 'searching'] as const);
    for (const to of steps)
      await moveTrip(ctx, trip, { to, actor: 'passenger' }, tx);
    return trip.id;
  });
}

/** Asking again with the same quote gives the same trip, even once it expires. */
export async function requestRide(ctx: Context, rider: Rider, order: Order) {
  const id =
    (await tripIdFor(ctx, rider.id, order.quoteId)) ??
    (await createTrip(ctx, rider, order));
  return tripOf(ctx, rider.id, id);
}
