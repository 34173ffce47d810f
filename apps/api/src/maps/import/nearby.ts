// Finds what lies near a point without comparing everything with everything.
import { metresBetween, METRES_PER_DEGREE, type LatLng } from '@ohtli/contract';

const CELLS_PER_ROW = 2 ** 22;

export class Nearby<Item> {
  private readonly cells = new Map<number, { point: LatLng; item: Item }[]>();
  private readonly cellDegrees: number;

  constructor(private readonly farthestM: number) {
    this.cellDegrees = farthestM / METRES_PER_DEGREE;
  }

  add(point: LatLng, item: Item): void {
    const key = this.cellOf(point.lat) * CELLS_PER_ROW + this.cellOf(point.lng);
    const cell = this.cells.get(key);
    if (cell) cell.push({ point, item });
    else this.cells.set(key, [{ point, item }]);
  }

  /** Nearest first, each once. */
  around(centre: LatLng, withinM = this.farthestM): Item[] {
    const found: { item: Item; metres: number }[] = [];
    const width = this.cellDegrees / Math.cos((centre.lat * Math.PI) / 180);
    const middleRow = this.cellOf(centre.lat);
    const west = this.cellOf(Math.max(-180, centre.lng - width));
    const east = this.cellOf(Math.min(180, centre.lng + width));
    for (let row = middleRow - 1; row <= middleRow + 1; row += 1) {
      for (let column = west; column <= east; column += 1) {
        const cell = this.cells.get(row * CELLS_PER_ROW + column) ?? [];
        for (const { point, item } of cell) {
          const metres = metresBetween(centre, point);
          if (metres <= withinM) found.push({ item, metres });
        }
      }
    }
    found.sort((a, b) => a.metres - b.metres);
    return [...new Set(found.map(({ item }) => item))];
  }

  private cellOf(degrees: number): number {
    return Math.floor(degrees / this.cellDegrees);
  }
}

/** Groups of items, each within `gapM` of another in its group. */
export function clustersOf<Item>(
  items: Item[],
  pointsOf: (item: Item) => LatLng[],
  gapM: number
): Item[][] {
  if (items.length === 1) return [items];
  const nearby = new Nearby<Item>(gapM);
  for (const item of items) {
    for (const point of pointsOf(item)) nearby.add(point, item);
  }
  const unplaced = new Set(items);
  const clusters: Item[][] = [];
  for (const first of unplaced) {
    unplaced.delete(first);
    const cluster = [first];
    for (const member of cluster) {
      for (const point of pointsOf(member)) {
        if (unplaced.size === 0) break;
        cluster.push(
          ...nearby.around(point).filter((item) => unplaced.delete(item))
        );
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}
