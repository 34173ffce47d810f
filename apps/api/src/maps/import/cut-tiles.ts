// Cuts the map into vector tiles with three layers: areas, roads and labels.
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import type { Db, Tx } from '../../database/connection';
import type { TileAddress } from '../tiles';
import { roadRank, type MapFeature } from './map-features';

const DEEPEST_ZOOM = 14;

function layersOf(features: MapFeature[]) {
  const layers = {
    areas: [] as Feature[],
    roads: [] as Feature[],
    labels: [] as Feature[],
  };
  const draw = (layer: Feature[], geometry: Geometry, properties: object) =>
    layer.push({ type: 'Feature', geometry, properties });

  for (const { tags, line } of features) {
    const { name } = tags;
    const rank = roadRank(tags);
    if (rank) {
      draw(
        layers.roads,
        { type: 'LineString', coordinates: line },
        { kind: rank, name }
      );
    } else if (
      line.length > 3 &&
      (tags.leisure === 'park' || tags.natural === 'water')
    ) {
      draw(
        layers.areas,
        { type: 'Polygon', coordinates: [line] },
        { kind: tags.leisure ? 'park' : 'water' }
      );
    } else if (line.length === 1 && tags.place) {
      draw(
        layers.labels,
        { type: 'MultiPoint', coordinates: line },
        { kind: 'neighbourhood', name }
      );
    }
  }
  return layers;
}

export async function cutTiles(
  db: Db,
  features: MapFeature[],
  tx: Tx
): Promise<number> {
  const indexes = Object.entries(layersOf(features)).map(
    ([name, features]) => ({
      name,
      index: new GeoJSONVT(
        { type: 'FeatureCollection', features },
        { maxZoom: DEEPEST_ZOOM }
      ),
    })
  );
  await db.rows('delete from map_tiles', [], tx);

  let count = 0;
  const waiting: TileAddress[] = [{ z: 0, x: 0, y: 0 }];
  for (const { z, x, y } of waiting) {
    const layers = indexes.flatMap(({ name, index }) => {
      const tile = index.getTile(z, x, y);
      return tile ? [[name, tile] as const] : [];
    });
    if (layers.length === 0) continue;
    const bytes = fromGeojsonVt(Object.fromEntries(layers), {
      version: 2,
      extent: 4096,
    });
    await db.rows(
      'insert into map_tiles values ($1, $2, $3, $4)',
      [z, x, y, gzipSync(bytes)],
      tx
    );
    count += 1;
    if (z === DEEPEST_ZOOM) continue;
    for (const quarter of [0, 1, 2, 3]) {
      waiting.push({
        z: z + 1,
        x: x * 2 + (quarter % 2),
        y: y * 2 + (quarter >> 1),
      });
    }
  }
  return count;
}
