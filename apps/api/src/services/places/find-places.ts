// Places by name, and the name of a point.
import type { Bilingual, Lang, LatLng, Parsed, Place } from '@ohtli/contract';
import type { Described } from '../../maps/search/found';
import { briefly } from '../../maps/search/street-names';
import { isInCity } from '../cities/city-directory';
import type { Context } from '../context';

const NEAR: Bilingual = { es: 'Cerca de', en: 'Near' };

function asPlace(ctx: Context, found: Described, language: Lang): Place {
  const { kind, name, lat, lng, approximate, near, neighbourhood } = found;
  // A street is known by its neighbourhood, where the map has one.
  const needsNear = near && !(kind === 'street' && neighbourhood);
  const street =
    found.street ?? (needsNear && `${NEAR[language]} ${briefly(near)}`);
  const address = [street, neighbourhood, ctx.cities.at(found)?.name]
    .filter(Boolean)
    .join(', ');
  return { kind, name, address, lat, lng, approximate };
}

export async function findPlaces(
  ctx: Context,
  { q, lat, lng }: Parsed<'searchPlaces'>,
  language: Lang
): Promise<Place[]> {
  const cities = ctx.cities.active.map((city) => ({
    name: city.name,
    holds: (point: LatLng) => isInCity(point, city),
  }));
  const near =
    lat === undefined || lng === undefined ? undefined : { lat, lng };
  const found = await ctx.map.places.find(q, cities, near);
  return found.map((place) => asPlace(ctx, place, language));
}

export async function namePoint(
  ctx: Context,
  point: LatLng,
  language: Lang
): Promise<Place> {
  ctx.cities.serving(point);
  return asPlace(ctx, await ctx.map.describe(point), language);
}
