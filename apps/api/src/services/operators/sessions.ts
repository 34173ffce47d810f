// An operator signs in and out, and changes a password.
import { addSeconds, HOUR_S, MINUTE_S, type Parsed } from '@ohtli/contract';
import { Op } from 'sequelize';
import { locking, type Tx } from '../../database/connection';
import type { OperatorSession } from '../../database/queries/console/operators';
import { Refusal } from '../../errors/refusal';
import { newToken, tokenHash } from '../../utils/secrets';
import type { Context } from '../context';
import { returnQuotas, spendQuotas, type Quota } from '../quotas';
import { digestOf, matchesDigest } from './passwords';

const SESSION_S = 12 * HOUR_S;

const guesses = (limit: number, by: string): Quota => ({
  key: `password ${by}`,
  limit,
  windowS: 15 * MINUTE_S,
  refusal: 'too_many_passwords',
});

/** The operator, if that is the password. Only wrong guesses use the quotas. */
async function holderOf(
  ctx: Context,
  where: { id: string } | { email: string },
  password: string,
  quotas: Quota[]
) {
  await ctx.db.transaction((tx) => spendQuotas(ctx, quotas, tx));
  const operator = await ctx.db.operators.findOne({ where });
  if (!(await matchesDigest(password, operator?.passwordHash))) return null;
  await returnQuotas(ctx, quotas);
  return operator;
}

/** Access may have ended while the password was being checked. */
async function lockUnchanged(
  ctx: Context,
  { id, passwordHash }: { id: string; passwordHash: string | null },
  tx: Tx
) {
  const where = { id, passwordHash };
  const operator = await ctx.db.operators.findOne({ where, ...locking(tx) });
  if (!operator) throw new Refusal('wrong_credentials');
  return operator;
}

export async function startOperatorSession(
  ctx: Context,
  { email, password }: Parsed<'signInOperator'>,
  address: string
) {
  // The tight limit is per address, so one stranger can't lock an operator out.
  const operator = await holderOf(ctx, { email }, password, [
    guesses(30, address),
    guesses(5, `${address} ${email}`),
    guesses(50, email),
  ]);
  if (!operator) throw new Refusal('wrong_credentials');

  const token = newToken();
  await ctx.db.transaction(async (transaction) => {
    await lockUnchanged(ctx, operator, transaction);
    await ctx.db.operatorSessions.create(
      {
        tokenHash: tokenHash(token),
        operatorId: operator.id,
        expiresAt: addSeconds(ctx.clock.now(), SESSION_S),
      },
      { transaction }
    );
  });
  return { token, operator: { id: operator.id, name: operator.name, email } };
}

export async function endOperatorSession(
  ctx: Context,
  { tokenHash }: OperatorSession
) {
  await ctx.db.operatorSessions.destroy({ where: { tokenHash } });
}

export async function renewPassword(
  ctx: Context,
  { id, tokenHash }: OperatorSession,
  { password, newPassword }: Parsed<'replacePassword'>
) {
  const holder = await holderOf(ctx, { id }, password, [guesses(5, id)]);
  if (!holder) throw new Refusal('wrong_password', { field: 'password' });

  const passwordHash = await digestOf(newPassword);
  await ctx.db.transaction(async (transaction) => {
    const operator = await lockUnchanged(ctx, holder, transaction);
    await operator.update({ passwordHash }, { transaction });
    await ctx.db.operatorSessions.destroy({
      where: { operatorId: id, tokenHash: { [Op.ne]: tokenHash } },
      transaction,
    });
  });
}
