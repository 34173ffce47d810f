// Her home, her work and the other places that she names.
import {
  LIMITS,
  SAVED_PLACE_KINDS,
  type Parsed,
  type SavedPlace,
} from '@ohtli/contract';
import { Refusal } from '../../errors/refusal';
import { lockUser } from '../accounts/lock-user';
import type { Context } from '../context';

const asSavedPlace = ({ id, kind, name, point }: SavedPlace) => ({
  id,
  kind,
  name,
  point,
});

/** Home, work, then the others by name. */
export async function savedPlacesOf(ctx: Context, userId: string) {
  const places = await ctx.db.savedPlaces.findAll({ where: { userId } });
  const rank = ({ kind }: SavedPlace) => SAVED_PLACE_KINDS.indexOf(kind);
  return places
    .map(asSavedPlace)
    .sort((a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name, 'es'));
}

export function keepPlace(
  ctx: Context,
  userId: string,
  { kind, name, point }: Parsed<'savePlace'>
) {
  if (kind === 'other' && !name)
    throw new Refusal('place_unnamed', { field: 'name' });
  const { savedPlaces } = ctx.db;
  const where = { userId, kind, name: (kind === 'other' && name) || '' };

  return ctx.db.transaction(async (transaction) => {
    await lockUser(ctx, userId, transaction);
    const known = await savedPlaces.findOne({ where, transaction });
    if (known)
      return asSavedPlace(await known.update({ point }, { transaction }));

    const limit = LIMITS.namedPlaces;
    if (
      (await savedPlaces.count({ where: { userId, kind }, transaction })) >=
      limit
    )
      throw new Refusal('too_many_places', { values: { limit } });
    return asSavedPlace(
      await savedPlaces.create({ ...where, point }, { transaction })
    );
  });
}

export async function forgetPlace(ctx: Context, userId: string, id: string) {
  const removed = await ctx.db.savedPlaces.destroy({ where: { id, userId } });
  if (removed === 0) throw new Refusal('not_found');
}
