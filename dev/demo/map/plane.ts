// Geometry on a flat city, in metres east and north of its origin.

export type Point = [east: number, north: number];
export type Segment = [Point, Point];

export const distance = (a: Point, b: Point) =>
  Math.hypot(b[0] - a[0], b[1] - a[1]);

/** A share outside 0 to 1 gives a point past the segment's ends. */
export const along = ([a, b]: Segment, share: number): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

export const pairsOf = <Item>(items: Item[]) =>
  items.slice(1).map((item, index) => [items[index], item] as [Item, Item]);

export const middleOf = (points: Point[]): Point => [
  points.reduce((sum, [east]) => sum + east, 0) / points.length,
  points.reduce((sum, [, north]) => sum + north, 0) / points.length,
];

/** Positive for a closed ring that runs anticlockwise. */
export const areaOf = (ring: Point[]) =>
  pairsOf(ring).reduce((sum, [a, b]) => sum + a[0] * b[1] - b[0] * a[1], 0) / 2;

export function distanceToSegment(point: Point, [a, b]: Segment): number {
  const reach =
    (point[0] - a[0]) * (b[0] - a[0]) + (point[1] - a[1]) * (b[1] - a[1]);
  const share = Math.min(1, Math.max(0, reach / distance(a, b) ** 2));
  return distance(point, along([a, b], share));
}

// Lets a street that ends on an avenue meet it, despite rounding.
const TOUCH = 1e-7;

/** How far along the first segment the second meets it, if it does. */
export function meeting([a, b]: Segment, [c, d]: Segment): number | undefined {
  const turn = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  if (Math.abs(turn) < 0.01) return undefined;
  const east = c[0] - a[0];
  const north = c[1] - a[1];
  const first = (east * (d[1] - c[1]) - north * (d[0] - c[0])) / turn;
  const second = (east * (b[1] - a[1]) - north * (b[0] - a[0])) / turn;
  const meets =
    Math.min(first, second) > -TOUCH && Math.max(first, second) < 1 + TOUCH;
  return meets ? first : undefined;
}

export const encloses = (ring: Point[], [east, north]: Point) =>
  pairsOf(ring).filter(
    ([a, b]) =>
      a[1] > north !== b[1] > north &&
      east < along([a, b], (north - a[1]) / (b[1] - a[1]))[0]
  ).length %
    2 ===
  1;

/** The parts inside a ring of a segment that starts and ends outside it. */
export function clip(segment: Segment, ring: Point[]): Segment[] {
  const cuts = pairsOf(ring)
    .flatMap((side) => meeting(segment, side) ?? [])
    .sort((a, b) => a - b)
    .map((share) => along(segment, share));
  return pairsOf(cuts).filter((part) => encloses(ring, middleOf(part)));
}

/** Closed and anticlockwise. */
export const circle = ([east, north]: Point, radius: number, sides = 20) =>
  Array.from({ length: sides + 1 }, (_, corner): Point => {
    const angle = (2 * Math.PI * (corner % sides)) / sides;
    return [east + radius * Math.cos(angle), north + radius * Math.sin(angle)];
  });

/** Turns a closed ring into a curve by cutting its corners. */
export function rounded(ring: Point[], passes = 3): Point[] {
  if (passes === 0) return ring;
  const cut = pairsOf(ring).flatMap((side) => [
    along(side, 0.25),
    along(side, 0.75),
  ]);
  return rounded([...cut, ...cut.slice(0, 1)], passes - 1);
}
