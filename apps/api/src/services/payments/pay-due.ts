// Paying a debt by card or PayPal: a hold that is captured at once.
import { isProcessed, type Parsed } from '@ohtli/contract';
import type { Rider } from '../../database/queries/callers';
import { found, Refusal } from '../../errors/refusal';
import { lockUser } from '../accounts/lock-user';
import type { Context } from '../context';
import { reviseTrip, withLockedTrip } from '../trips/locked-trip';
import { dueFrom } from './dues';
import { beginStep } from './hold-steps';
import { claimHold, openHold, withMoneyHeld } from './holds';
import { usableMethod } from './methods';

export async function payDebt(
  ctx: Context,
  rider: Rider,
  { tripId, paymentMethodId, returnUrl }: Parsed<'payDue'>
) {
  const due = found(
    await ctx.db.dues.findOne({ where: { tripId, ...dueFrom(ctx, rider) } })
  );
  // Her transfer may be on its way, and she would pay twice.
  if (due.state === 'expected') throw new Refusal('nothing_owed');
  // She may be asking again because the first reply was lost.
  if (due.state !== 'owed') return;
  const method = await usableMethod(ctx, rider.id, paymentMethodId);
  if (!isProcessed(method.kind)) {
    throw new Refusal('payment_method_unknown', { field: 'paymentMethodId' });
  }

  const { amount } = due;
  const { id: userId, language } = rider;
  const purchase = { paysFor: tripId, amount, method, language, returnUrl };
  const hold = await ctx.db.transaction(async (tx) => {
    await lockUser(ctx, userId, tx);
    return openHold(ctx, purchase, tx);
  });
  await withMoneyHeld(ctx, hold, purchase, () =>
    withLockedTrip(ctx, { id: tripId }, async (trip, transaction) => {
      await due.reload({ transaction });
      if (due.state !== 'owed') return;
      await claimHold(ctx, hold, tripId, transaction);
      await due.update({ state: 'paying', userId }, { transaction });
      // A deposit may have paid part of it meanwhile.
      const rest = { step: 'capturing', amount: due.amount } as const;
      await beginStep(ctx, hold, rest, transaction);
      await reviseTrip(ctx, trip, {}, transaction);
    })
  );
}
