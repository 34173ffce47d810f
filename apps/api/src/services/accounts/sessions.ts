// Signing in and out.
import type { Lang, Parsed } from '@ohtli/contract';
import { locking, type Tx } from '../../database/connection';
import { riderByTokenHash } from '../../database/queries/callers';
import { found } from '../../errors/refusal';
import { newToken, tokenHash } from '../../utils/secrets';
import type { Context } from '../context';
import { addStandingMethods } from '../payments/methods';
import { redeemCode } from './codes';
import { lockUser } from './lock-user';
import { replaceToken } from './tokens';

export async function openAccount(
  ctx: Context,
  phone: string,
  language: Lang,
  tx: Tx
) {
  const user = await ctx.db.users.create(
    { phone, language, createdAt: ctx.clock.now() },
    { transaction: tx }
  );
  await addStandingMethods(ctx, user, tx);
  return user;
}

export async function startSession(
  ctx: Context,
  { phone, code }: Parsed<'verifyCode'>,
  language: Lang
) {
  await redeemCode(ctx, phone, code);
  const token = newToken();
  const hash = tokenHash(token);
  await ctx.db.transaction(async (tx) => {
    const user =
      (await ctx.db.users.findOne({ where: { phone }, ...locking(tx) })) ??
      (await openAccount(ctx, phone, language, tx));
    await replaceToken(ctx, user, hash, tx);
  });
  return { token, user: found(await riderByTokenHash(ctx.db, hash)) };
}

export function endSession(ctx: Context, userId: string) {
  return ctx.db.transaction(async (tx) =>
    replaceToken(ctx, await lockUser(ctx, userId, tx), null, tx)
  );
}
