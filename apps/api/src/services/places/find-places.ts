// Places by name, and the name of a point.
import type { Lang, LatLng, Parsed, Place } from '@ohtli/contract';
import { Refusal } from '../../errors/refusal';
import { placesMatching } from '../../maps/place-index';
import type { Context } from '../context';

const SUGGESTIONS = 8;
const UNNAMED_STREET = { es: 'Calle sin nombre', en: 'Unnamed street' };

export async function findPlaces(
  ctx: Context,
  { q, ...near }: Parsed<'searchPlaces'>
): Promise<Place[]> {
  const places = await placesMatching(ctx.db, q, near);
  return places
    .flatMap((place) => {
      const city = ctx.cities.at(place);
      return city ? { ...place, address: place.address || city.name } : [];
    })
    .slice(0, SUGGESTIONS);
}

export async function namePoint(
  ctx: Context,
  point: LatLng,
  language: Lang
): Promise<Place> {
  const city = ctx.cities.serving(point);
  const streets = await ctx.map.roads.streetNamesAt(point);
  if (!streets) throw new Refusal('no_street_nearby');
  const name = streets.slice(0, 2).join(' y ') || UNNAMED_STREET[language];
  return { ...point, name, address: city.name, kind: 'street' };
}
