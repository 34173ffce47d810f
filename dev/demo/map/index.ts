// The demo map, a schematic of two cities, as an extract like any other.
import { drawCity } from './draw-city';
import { GUADALAJARA } from './guadalajara';
import { MEXICO_CITY } from './mexico-city';
import { toLatLng } from './notation';
import {
  encodeExtract,
  type OsmNode,
  type OsmTags,
  type OsmWay,
} from './pbf-writer';
import type { Point } from './plane';

export function demoExtract(): Buffer {
  const nodes = new Map<Point, OsmNode>();
  const ways: OsmWay[] = [];
  for (const city of [MEXICO_CITY, GUADALAJARA]) {
    const nodeAt = (point: Point, tags?: OsmTags) => {
      const node = nodes.get(point) ?? {
        id: nodes.size + 1,
        ...toLatLng(city.origin, point),
        tags,
      };
      nodes.set(point, node);
      return node.id;
    };
    for (const { tags, points } of drawCity(city)) {
      const isPlace = points.length === 1;
      const refs = points.map((point) =>
        nodeAt(point, isPlace ? tags : undefined)
      );
      if (!isPlace) ways.push({ id: ways.length + 1, refs, tags });
    }
  }
  return encodeExtract([...nodes.values()], ways);
}
