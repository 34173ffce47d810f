// Fills a district with its neighbourhood's grid. Every street runs from
// avenue to avenue, so no one-way is a trap.
import type { Shape } from './network';
import { readPoints } from './notation';
import type { OsmTags } from './pbf-writer';
import {
  clip,
  distanceToSegment,
  middleOf,
  pairsOf,
  type Point,
  type Segment,
} from './plane';
import type { Neighbourhood } from './sketch';

// A street any closer to an avenue would leave a sliver of a block.
const CLEARANCE_M = 32;
const PAST_THE_CITY_M = 30_000;

const tagsOf = (name: string): OsmTags =>
  name.startsWith('Avenida')
    ? { name, highway: 'tertiary', maxspeed: '40' }
    : { name, highway: 'residential', maxspeed: '30', oneway: 'yes' };

/** Names a street by how many blocks it lies from the grid's crossing. */
function namer(list: string | undefined, series: string) {
  const names = list?.split(/,\s*/) ?? [];
  const starred = names.findIndex((name) => name.startsWith('*'));
  const crossing = starred < 0 ? names.length >> 1 : starred;
  return (blocks: number) =>
    names[crossing + blocks]?.replace('*', '') ??
    `${series} ${blocks > 0 ? 2 * blocks : 1 - 2 * blocks}`;
}

export function drawGrid(
  district: Point[],
  { at, grid: [angle, width, depth], columns, rows }: Neighbourhood
): Shape[] {
  const [east, north] = middleOf(readPoints(at).slice(0, 1));
  const sides = pairsOf(district);
  const isClear = (street: Segment) => {
    const middle = middleOf(street);
    return sides.every((side) => distanceToSegment(middle, side) > CLEARANCE_M);
  };

  function parallels(
    degrees: number,
    gap: number,
    nameOf: (blocks: number) => string
  ) {
    const sin = Math.sin((degrees * Math.PI) / 180);
    const cos = Math.cos((degrees * Math.PI) / 180);
    const offsets = district.map(
      ([x, y]) => ((x - east) * cos - (y - north) * sin) / gap
    );
    const last = Math.max(...offsets);
    const streets: Shape[] = [];
    for (
      let blocks = Math.ceil(Math.min(...offsets));
      blocks < last;
      blocks++
    ) {
      const ahead = (metres: number): Point => [
        east + blocks * gap * cos + metres * sin,
        north - blocks * gap * sin + metres * cos,
      ];
      const reach = blocks % 2 ? -PAST_THE_CITY_M : PAST_THE_CITY_M;
      for (const points of clip([ahead(-reach), ahead(reach)], district)) {
        if (isClear(points))
          streets.push({ tags: tagsOf(nameOf(blocks)), points });
      }
    }
    return streets;
  }

  return [
    ...parallels(angle, width, namer(columns, 'Calle')),
    ...parallels(angle + 90, depth, namer(rows, 'Oriente')),
  ];
}
