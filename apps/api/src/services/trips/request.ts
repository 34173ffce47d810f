// Turns a quote into a trip.
import {
  isProcessed,
  PARCEL_CODE,
  parcelDetails,
  type Parsed,
  type PaymentKind,
  type PaymentState,
} from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { Rider } from '../../database/queries/callers';
import { checked } from '../../errors/refusal';
import type { Context } from '../context';
import { claimHold, openHold, withMoneyHeld } from '../payments/holds';
import { usableMethod } from '../payments/methods';
import { onceAdmitted, standingQuote, tripIdFor } from './admission';
import { moveTrip } from './move-trip';
import { tripOf } from './views';

type Order = Parsed<'requestTrip'>;

const FIRST_PAYMENT_STATE: Record<PaymentKind, PaymentState> = {
  card: 'authorized',
  paypal: 'authorized',
  cash: 'pending',
  corporate: 'pending',
  transfer: 'awaiting_transfer',
};

async function createTrip(ctx: Context, rider: Rider, order: Order) {
  const quote = await standingQuote(ctx, rider.id, order);
  const parcel =
    quote.vehicleType.code === PARCEL_CODE && checked(parcelDetails, order);
  const city = ctx.cities.byId(quote.cityId);
  const method = await usableMethod(ctx, rider.id, order.paymentMethodId, city);
  const { kind, label, last4 } = method;
  const { musicPreference = rider.musicPreference } = order;
  const { id: quoteId, ...terms } = quote;

  async function save(tx: Tx) {
    const trip = ctx.db.trips.build({
      ...terms,
      ...(parcel || { musicPreference }),
      quoteId,
      status: 'quoted',
      version: 0,
      paymentMethodId: method.id,
      paymentMethod: { kind, label, last4 },
      paymentStatus: FIRST_PAYMENT_STATE[kind],
      requestedAt: ctx.clock.now(),
    });
    const steps = quote.scheduledFor
      ? (['scheduled'] as const)
      : (['requested', 'searching'] as const);
    for (const to of steps)
      await moveTrip(ctx, trip, { to, actor: 'passenger' }, tx);
    return trip.id;
  }
  if (!isProcessed(kind)) return onceAdmitted(ctx, rider, quote, save);

  // She is admitted before her money is held, and again after: no lock is kept
  // while the processor answers.
  const purchase = {
    paysFor: quoteId,
    amount: quote.fare,
    method,
    language: rider.language,
    returnUrl: order.returnUrl,
  };
  const hold = await onceAdmitted(ctx, rider, quote, (tx) =>
    openHold(ctx, purchase, tx)
  );
  if (typeof hold === 'string') return hold;
  return withMoneyHeld(ctx, hold, purchase, () =>
    onceAdmitted(ctx, rider, quote, async (tx) => {
      const tripId = await save(tx);
      await claimHold(ctx, hold, tripId, tx);
      return tripId;
    })
  );
}

/** Asking again with the same quote gives the same trip, even once it expires. */
export async function requestRide(ctx: Context, rider: Rider, order: Order) {
  const id =
    (await tripIdFor(ctx, rider.id, order.quoteId)) ??
    (await createTrip(ctx, rider, order));
  return tripOf(ctx, rider.id, id);
}
