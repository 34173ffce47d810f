// What deleting an account does to its payments.
import { Op } from 'sequelize';
import type { Tx } from '../../database/connection';
import type { UserRecord } from '../../database/models/accounts';
import { found } from '../../errors/refusal';
import type { Context } from '../context';
import { debtorHash } from './dues';
import { PLAIN_LABELS, retireMethod } from './methods';

const UNNAME_TRIP_METHODS = `
  update trips t set payment_method =
    jsonb_build_object('kind', m.kind, 'label', m.label, 'last4', m.last4)
  from payment_methods m where m.id = t.payment_method_id and t.user_id = $1`;

// A bank's description of a deposit names its sender.
const UNNAME_DEPOSITS = `
  update deposits set description = ''
  where trip_id in (select id from trips where user_id = $1)`;

/**
 * Erases her methods, and their tokens at the processor. What she has yet to pay
 * stays with a keyed hash of her phone, and is due from any account that has
 * that phone. `user` is locked, and still has her phone.
 */
export async function erasePayments(
  ctx: Context,
  user: UserRecord,
  transaction: Tx
) {
  const { db } = ctx;
  const hers = { where: { userId: user.id }, transaction };
  const methods = await db.paymentMethods.findAll(hers);
  for (const method of methods) {
    await retireMethod(ctx, user, method, transaction);
    const unnamed = { label: PLAIN_LABELS[method.kind], last4: null };
    await method.update(unnamed, { transaction });
  }
  await db.paymentSetups.destroy(hers);
  await db.rows(UNNAME_TRIP_METHODS, [user.id], transaction);
  await db.rows(UNNAME_DEPOSITS, [user.id], transaction);

  const kept = { phoneHash: debtorHash(ctx, found(user.phone)) };
  // A capture under way may yet fail, and become a debt.
  await db.holds.update(kept, {
    where: {
      methodId: methods.map(({ id }) => id),
      state: 'capturing',
      reviewAt: { [Op.ne]: null },
    },
    transaction,
  });
  await db.dues.update(kept, {
    where: { userId: user.id, state: { [Op.ne]: 'settled' } },
    transaction,
  });
}
