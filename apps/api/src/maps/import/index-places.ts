// Fills the place index from the map's named features.
import type { Place } from '@ohtli/contract';
import type { Db, Tx } from '../../database/connection';
import { searchWords } from '../search-words';
import { roadRank, type MapFeature } from './map-features';
import type { Tags } from './read-extract';

const INSERT = `
  insert into places (kind, name, address, spot, words)
  select kind, name, address, point(lng, lat), to_tsvector('simple', words)
  from json_to_recordset($1) as place(
    kind text, name text, address text, lat float8, lng float8, words text)`;

function kindOf(tags: Tags): Place['kind'] {
  if (roadRank(tags)) return 'street';
  if (tags.place) return 'neighbourhood';
  return tags.railway === 'station' ? 'station' : 'landmark';
}

export async function indexPlaces(
  db: Db,
  features: MapFeature[],
  tx: Tx
): Promise<number> {
  const places = new Map<string, object>();
  for (const { tags, line } of features) {
    if (!tags.name) continue;
    const [lng = 0, lat = 0] = line[Math.floor(line.length / 2)] ?? [];
    const kind = kindOf(tags);
    places.set(`${kind} ${tags.name} ${Math.round(lng)}`, {
      kind,
      lat,
      lng,
      name: tags.name,
      address: tags['addr:street'] ?? '',
      words: searchWords(tags.name).join(' '),
    });
  }
  await db.rows('delete from places', [], tx);
  await db.rows(INSERT, [JSON.stringify([...places.values()])], tx);
  return places.size;
}
