// Looks places up by name.
import type { LatLng, Place } from '@ohtli/contract';
import type { Db } from '../database/connection';
import { searchWords } from './search-words';

// `offset 0` makes the planner filter by words before it orders by distance.
const MATCHING = `
  select kind, name, address, spot[1] as lat, spot[0] as lng from (
    select kind, name, address, spot, words from places
    where words @@ to_tsquery('simple', $1) offset 0
  ) matches
  order by length(words), spot <-> point($3, $2) limit 40`;

export async function placesMatching(
  db: Db,
  text: string,
  near: Partial<LatLng>
): Promise<Place[]> {
  const prefixes = searchWords(text).map((word) => `${word}:*`);
  if (prefixes.length === 0) return [];
  return db.rows<Place>(MATCHING, [prefixes.join(' & '), near.lat, near.lng]);
}
