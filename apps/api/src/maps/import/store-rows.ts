// Writes a map's rows in batches, as they are made.
import type { LatLng } from '@ohtli/contract';
import type { Db, Tx } from '../../database/connection';

export const MAP_TABLES = [
  'places',
  'corners',
  'houses',
  'street_spots',
] as const;
type MapTable = (typeof MAP_TABLES)[number];

/** A table, and a row by its column names. */
export type MapRow = [MapTable, object];

const PER_BATCH = 2000;

export const spotOf = ({ lat, lng }: LatLng) => `(${lng},${lat})`;

export async function storeRows(
  db: Db,
  mapId: string,
  rows: Iterable<MapRow>,
  tx: Tx
) {
  const counts = { places: 0, corners: 0, houses: 0, street_spots: 0 };
  const batches = new Map<MapTable, object[]>();
  const insert = (table: MapTable, batch: object[]) =>
    db.rows(
      `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(batch)],
      tx
    );

  for (const [table, row] of rows) {
    const batch = batches.get(table) ?? [];
    batches.set(table, batch);
    batch.push({ map_id: mapId, ...row });
    counts[table] += 1;
    if (batch.length === PER_BATCH) await insert(table, batch.splice(0));
  }
  for (const [table, batch] of batches) await insert(table, batch);
  return counts;
}
