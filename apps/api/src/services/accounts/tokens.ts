// Whoever signs in has one token at a time.
import type { Model } from 'sequelize';
import type { Tx } from '../../database/connection';
import type { Context } from '../context';

/** Ends the token before, and with it its sockets on every server. */
export async function replaceToken(
  ctx: Context,
  holder: Model & { tokenHash: string | null },
  hash: string | null,
  tx: Tx
) {
  if (holder.tokenHash) {
    await ctx.bus.publish('tokenEnded', { tokenHash: holder.tokenHash }, tx);
  }
  await holder.update({ tokenHash: hash }, { transaction: tx });
}
