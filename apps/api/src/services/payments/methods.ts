// The ways she can pay.
import type { PayMethod } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { UserRecord } from '../../database/models/accounts';
import type { CityRow } from '../../database/models/cities';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';

/** Cash and transfer need no setup, so every account has them. */
export async function addStandingMethods(
  ctx: Context,
  user: UserRecord,
  transaction: Tx
) {
  const hers = { userId: user.id, createdAt: user.createdAt };
  const [cash] = await ctx.db.paymentMethods.bulkCreate(
    [
      { ...hers, kind: 'cash', label: 'Efectivo' },
      { ...hers, kind: 'transfer', label: 'Transferencia' },
    ],
    { transaction }
  );
  await user.update({ defaultPaymentMethodId: cash?.id }, { transaction });
}

export function methodsOf(ctx: Context, userId: string): Promise<PayMethod[]> {
  return ctx.db.paymentMethods.findAll({
    attributes: ['id', 'kind', 'label', 'last4'],
    where: { userId, removedAt: null },
    order: ['createdAt', 'kind'],
    raw: true,
  });
}

/** Refuses a method that isn't hers, or that the city doesn't accept. */
export async function usableMethod(
  ctx: Context,
  userId: string,
  id: string,
  city: CityRow
) {
  const field = 'paymentMethodId';
  const method = await ctx.db.paymentMethods.findOne({
    where: { id, userId, removedAt: null },
  });
  if (!method) throw new Refusal('payment_method_unknown', { field });
  if (!city.paymentKinds.includes(method.kind)) {
    throw new Refusal('payment_method_not_accepted', {
      field,
      values: { city: city.name },
    });
  }
  return method;
}
