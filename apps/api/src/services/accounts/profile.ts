// Her name, e-mail and preferences.
import type { Parsed } from '@ohtli/contract';
import type { Rider } from '../../database/queries/callers';
import type { Context } from '../context';

export async function changeProfile(
  ctx: Context,
  rider: Rider,
  changes: Parsed<'saveProfile'>
): Promise<Rider> {
  await ctx.db.users.update(changes, {
    where: { id: rider.id, deletedAt: null },
  });
  return { ...rider, ...changes };
}
