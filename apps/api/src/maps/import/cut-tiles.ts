// Cuts layers into vector tiles, in place of the last map's.
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import type { Db, Tx } from '../../database/connection';
import type { TileAddress } from '../tiles';
import { FIRST_ZOOM } from './tile-layers';

const DEEPEST_ZOOM = 14;

const quartersOf = ({ z, x, y }: TileAddress): TileAddress[] =>
  [0, 1, 2, 3].map((quarter) => ({
    z: z + 1,
    x: x * 2 + (quarter % 2),
    y: y * 2 + (quarter >> 1),
  }));

export async function cutTiles(
  db: Db,
  layers: Record<string, Feature[]>,
  tx: Tx
): Promise<number> {
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: DEEPEST_ZOOM }
    ),
  }));
  await db.rows('delete from map_tiles', [], tx);

  let count = 0;
  const waiting: TileAddress[] = [{ z: 0, x: 0, y: 0 }];
  for (const { z, x, y } of waiting) {
    const drawn = indexes.flatMap(({ name, index }) => {
      const tile = index.getTile(z, x, y);
      if (!tile) return [];
      const features = tile.features.filter(
        ({ tags }) => z >= (FIRST_ZOOM[String(tags?.kind)] ?? 0)
      );
      return [[name, { ...tile, features }] as const];
    });
    // A tile with nothing to draw at its zoom may have something below it.
    if (drawn.length > 0 && z < DEEPEST_ZOOM)
      waiting.push(...quartersOf({ z, x, y }));
    if (drawn.every(([, { features }]) => features.length === 0)) continue;

    const bytes = fromGeojsonVt(Object.fromEntries(drawn), {
      version: 2,
      extent: 4096,
    });
    await db.rows(
      'insert into map_tiles values ($1, $2, $3, $4)',
      [z, x, y, gzipSync(bytes)],
      tx
    );
    count += 1;
  }
  return count;
}
