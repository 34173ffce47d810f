// Whether the latest map has streets inside a boundary.
import type { MultiPolygon, Polygon, Position } from 'geojson';
import type { Db, Tx } from '../database/connection';

const A_STREET_INSIDE = `
  select 1 from street_spots
  where map_id = (select id from map_imports order by serial desc limit 1)
    and spot <@ $1::polygon and not spot <@ any($2::polygon[])
  limit 1`;

const asPolygon = (ring: Position[]) =>
  `(${ring.map(([lng, lat]) => `(${lng},${lat})`).join()})`;

export async function hasStreets(
  db: Db,
  boundary: Polygon | MultiPolygon,
  tx?: Tx
): Promise<boolean> {
  const parts =
    boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
  for (const rings of parts) {
    const [outline = null, ...holes] = rings.map(asPolygon);
    const found = await db.rows(A_STREET_INSIDE, [outline, holes], tx);
    if (found.length > 0) return true;
  }
  return false;
}

/** Their names. */
export async function activeCitiesWithoutStreets(db: Db, tx: Tx) {
  const active = await db.cities.findAll({
    where: { active: true },
    order: ['name'],
    transaction: tx,
  });
  const names: string[] = [];
  for (const { name, boundary } of active) {
    if (!(await hasStreets(db, boundary, tx))) names.push(name);
  }
  return names;
}
