// Whether she may turn a quote into a trip.
import { isLive, LIMITS, type Parsed } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { QuoteRow } from '../../database/models/trips';
import type { Rider } from '../../database/queries/callers';
import { found, Refusal } from '../../errors/refusal';
import { lockUser } from '../accounts/lock-user';
import type { Context } from '../context';
import { ensureFewDebts } from '../payments/dues';
import { isBeingApproved } from '../payments/holds';
import { quoteRide } from './quotes';

export async function tripIdFor(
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
export async function standingQuote(
  ctx: Context,
  userId: string,
  { quoteId: id, paymentMethodId }: Parsed<'requestTrip'>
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
  if (await isBeingApproved(ctx, id, paymentMethodId)) return quote;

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

/**
 * Runs `work` with her row locked, if she may have another trip. If the quote
 * has become a trip meanwhile, gives that trip's id instead.
 */
export function onceAdmitted<Result>(
  ctx: Context,
  rider: Rider,
  quote: QuoteRow,
  work: (tx: Tx) => Promise<Result>
): Promise<Result | string> {
  return ctx.db.transaction(async (tx) => {
    await lockUser(ctx, rider.id, tx);
    const madeMeanwhile = await tripIdFor(ctx, rider.id, quote.id, tx);
    if (madeMeanwhile) return madeMeanwhile;
    await ensureRoom(ctx, quote, tx);
    await ensureFewDebts(ctx, rider, tx);
    return work(tx);
  });
}
