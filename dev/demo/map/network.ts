// Joins lines where they meet, and finds the blocks that they enclose.
import type { OsmTags } from './pbf-writer';
import {
  along,
  areaOf,
  distance,
  meeting,
  pairsOf,
  type Point,
  type Segment,
} from './plane';

/** A place if it has one point, and otherwise a street or an outline. */
export interface Shape {
  tags: OsmTags;
  points: Point[];
}

interface Stretch {
  segment: Segment;
  junctions: Point[];
}

const CELL_M = 400;

/** Groups stretches by the squares they may touch, to compare only those. */
function nearOneAnother(stretches: Stretch[]): Iterable<Stretch[]> {
  const cells = new Map<string, Stretch[]>();
  const span = (a: number, b: number) => {
    const first = Math.floor((Math.min(a, b) - 1) / CELL_M);
    const last = Math.floor((Math.max(a, b) + 1) / CELL_M);
    return Array.from({ length: last - first + 1 }, (_, step) => first + step);
  };
  for (const stretch of stretches) {
    const [a, b] = stretch.segment;
    for (const column of span(a[0], b[0])) {
      for (const row of span(a[1], b[1])) {
        const key = `${column} ${row}`;
        cells.set(key, [...(cells.get(key) ?? []), stretch]);
      }
    }
  }
  return cells.values();
}

/** The same streets, holding one shared point wherever they meet. */
export function joined(streets: Shape[]): Shape[] {
  const cut = streets.map(({ tags, points }) => ({
    tags,
    stretches: pairsOf(points).map((segment): Stretch => ({
      segment,
      junctions: [],
    })),
  }));
  for (const cell of nearOneAnother(cut.flatMap((each) => each.stretches))) {
    for (const [index, one] of cell.entries()) {
      for (const other of cell.slice(index + 1)) {
        const share = meeting(one.segment, other.segment);
        if (share === undefined) continue;
        const junction = along(one.segment, share);
        one.junctions.push(junction);
        other.junctions.push(junction);
      }
    }
  }

  const known = new Map<string, Point>();
  const shared = (point: Point) => {
    const key = `${Math.round(point[0])} ${Math.round(point[1])}`;
    if (!known.has(key)) known.set(key, point);
    return known.get(key) ?? point;
  };
  const inOrder = ({ segment: [from, to], junctions }: Stretch) => [
    from,
    ...junctions.sort((a, b) => distance(from, a) - distance(from, b)),
    to,
  ];
  return cut.map(({ tags, stretches }) => ({
    tags,
    points: stretches
      .flatMap(inOrder)
      .map(shared)
      .filter((point, index, all) => point !== all[index - 1]),
  }));
}

/** For each point of joined streets, the points one step away. */
export function neighboursIn(streets: Shape[]): Map<Point, Point[]> {
  const neighbours = new Map<Point, Point[]>();
  for (const [a, b] of streets.flatMap(({ points }) => pairsOf(points))) {
    if (neighbours.get(a)?.includes(b)) continue;
    neighbours.set(a, [...(neighbours.get(a) ?? []), b]);
    neighbours.set(b, [...(neighbours.get(b) ?? []), a]);
  }
  return neighbours;
}

/** The outline of each block, found by turning left until back at the start. */
export function blocksOf(streets: Shape[]): Point[][] {
  const leftTurns = new Map<Point, Map<Point, Point | undefined>>();
  for (const [at, exits] of neighboursIn(streets)) {
    const angle = (to: Point) => Math.atan2(to[1] - at[1], to[0] - at[0]);
    exits.sort((a, b) => angle(a) - angle(b));
    leftTurns.set(
      at,
      new Map(exits.map((from, index) => [from, exits.at(index - 1)]))
    );
  }

  const blocks: Point[][] = [];
  for (const [corner, turns] of leftTurns) {
    for (let from of turns.keys()) {
      const ring: Point[] = [];
      for (let at: Point | undefined = corner; at;) {
        ring.push(at);
        const next: Point | undefined = leftTurns.get(at)?.get(from);
        leftTurns.get(at)?.delete(from);
        [from, at] = [at, next];
      }
      if (areaOf(ring) > 0) blocks.push(ring);
    }
  }
  return blocks;
}

/** The parts of a street that remain when only some of its steps are kept. */
export function keeping(
  { tags, points }: Shape,
  keep: (step: Segment) => boolean
): Shape[] {
  const parts: Point[][] = [];
  for (const [from, to] of pairsOf(points).filter(keep)) {
    const part = parts.at(-1);
    if (part?.at(-1) === from) part.push(to);
    else parts.push([from, to]);
  }
  return parts.map((part) => ({ tags, points: part }));
}
