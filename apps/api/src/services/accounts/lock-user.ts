// Rules that count a passenger's things hold under a lock on her row.
import { locking, type Tx } from '../../database/connection';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';

/** Take it before any trip's lock. */
export async function lockUser(ctx: Context, userId: string, tx: Tx) {
  const user = await ctx.db.users.findByPk(userId, locking(tx));
  if (!user || user.deletedAt) throw new Refusal('unauthorized');
  return user;
}
