// The ways she can pay.
import {
  isProcessed,
  type ListedMethod,
  type PaymentKind,
} from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { UserRecord } from '../../database/models/accounts';
import type { CityRow } from '../../database/models/cities';
import type {
  PayMethodRecord,
  PayMethodRow,
} from '../../database/models/payments';
import { found, Refusal } from '../../errors/refusal';
import { lockUser } from '../accounts/lock-user';
import type { Context } from '../context';
import { enqueue, type Job } from '../job';
import { processorOf } from './processor';

/** The label of a method that has no name of its own. */
export const PLAIN_LABELS: Record<PaymentKind, string> = {
  card: 'Tarjeta',
  cash: 'Efectivo',
  paypal: 'PayPal',
  transfer: 'Transferencia',
  corporate: 'Empresa',
};

/** Cash and transfer need no setup, so every account has them. */
export async function addStandingMethods(
  ctx: Context,
  user: UserRecord,
  transaction: Tx
) {
  const hers = { userId: user.id, createdAt: user.createdAt };
  const [cash] = await ctx.db.paymentMethods.bulkCreate(
    [
      { ...hers, kind: 'cash', label: PLAIN_LABELS.cash },
      { ...hers, kind: 'transfer', label: PLAIN_LABELS.transfer },
    ],
    { transaction }
  );
  await user.update({ defaultPaymentMethodId: cash?.id }, { transaction });
}

export function describeMethod(method: PayMethodRow): ListedMethod {
  const { id, kind, label, last4, processorToken } = method;
  const approvedEachTime = isProcessed(kind) && !processorToken;
  return { id, kind, label, last4, approvedEachTime };
}

export async function methodsOf(ctx: Context, userId: string, tx?: Tx) {
  const methods = await ctx.db.paymentMethods.findAll({
    where: { userId, removedAt: null },
    order: ['createdAt', 'kind'],
    transaction: tx,
  });
  return methods.filter(({ kind }) => ctx.processor || !isProcessed(kind));
}

const field = 'paymentMethodId';

/** Refuses a method that isn't hers, or that the city doesn't accept. */
export async function usableMethod(
  ctx: Context,
  userId: string,
  id: string,
  city?: CityRow
) {
  const method = (await methodsOf(ctx, userId)).find((each) => each.id === id);
  if (!method) throw new Refusal('payment_method_unknown', { field });
  if (city && !city.paymentKinds.includes(method.kind)) {
    throw new Refusal('payment_method_not_accepted', {
      field,
      values: { city: city.name },
    });
  }
  return method;
}

export function makeDefault(ctx: Context, userId: string, id: string) {
  return ctx.db.transaction(async (transaction) => {
    const user = await lockUser(ctx, userId, transaction);
    const methods = await methodsOf(ctx, userId, transaction);
    const method = found(methods.find((each) => each.id === id));
    await user.update({ defaultPaymentMethodId: method.id }, { transaction });
  });
}

/** We keep a token until the processor has deleted it, or no one ever could. */
export const forgetTokenJob: Job<{ methodId: string }> = {
  name: 'forget-payment-token',
  lane: 'payments',
  async run(ctx, { methodId }) {
    const method = await ctx.db.paymentMethods.findByPk(methodId);
    if (!method?.processorToken) return;
    await processorOf(ctx).forget(method.processorToken);
    await method.update({ processorToken: null });
  },
};

/** `user` is locked. Trips already requested with the method keep their holds. */
export async function retireMethod(
  ctx: Context,
  user: UserRecord,
  method: PayMethodRecord,
  transaction: Tx
) {
  if (method.removedAt) return;
  await method.update({ removedAt: ctx.clock.now() }, { transaction });
  if (method.processorToken) {
    await enqueue(ctx, forgetTokenJob, { methodId: method.id }, transaction);
  }
  if (user.defaultPaymentMethodId !== method.id) return;
  const [oldest] = await methodsOf(ctx, user.id, transaction);
  const defaultPaymentMethodId = oldest?.id ?? null;
  await user.update({ defaultPaymentMethodId }, { transaction });
}

export function removeMethod(ctx: Context, userId: string, id: string) {
  return ctx.db.transaction(async (tx) => {
    const user = await lockUser(ctx, userId, tx);
    const method = found(
      await ctx.db.paymentMethods.findOne({
        where: { id, userId },
        transaction: tx,
      })
    );
    if (!isProcessed(method.kind)) throw new Refusal('method_not_removable');
    await retireMethod(ctx, user, method, tx);
  });
}
