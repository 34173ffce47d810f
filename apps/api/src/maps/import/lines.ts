// Measures and joins lines of points.
import { metresBetween, type LatLng } from '@ohtli/contract';
import { groupBy, leastBy, sumOf } from '../../utils/lists';

export type Line = [LatLng, LatLng, ...LatLng[]];

export const isLine = (points: LatLng[]): points is Line => points.length > 1;

/** Equal for points in the same square metre or so. */
export const pointKey = ({ lat, lng }: LatLng): number =>
  Math.round(lat * 1e5) * 4e7 + Math.round(lng * 1e5);

export const endsOf = (line: Line): Line => [line[0], line.at(-1) ?? line[1]];

export const isRing = (line: Line): boolean =>
  line.length > 3 && pointKey(line[0]) === pointKey(endsOf(line)[1]);

export const lengthM = (line: Line): number =>
  line.reduce(
    (sum, point, index) => sum + metresBetween(line[index - 1] ?? point, point),
    0
  );

export const centreOf = (points: LatLng[]): LatLng => ({
  lat: sumOf(points, ({ lat }) => lat) / points.length,
  lng: sumOf(points, ({ lng }) => lng) / points.length,
});

export function mostCentral<Point extends LatLng>(points: Point[]) {
  const centre = centreOf(points);
  return leastBy(points, (point) => metresBetween(point, centre));
}

export const positionsOf = (line: LatLng[]) =>
  line.map(({ lat, lng }) => [lng, lat]);

/** Joins lines that meet end to end, whichever way each runs. */
export function joinLines(lines: Line[]): Line[] {
  const byEnd = groupBy(lines, (line) => endsOf(line).map(pointKey));
  const unused = new Set(lines);

  function extend(points: LatLng[]): LatLng[] {
    for (let end; (end = points.at(-1));) {
      const key = pointKey(end);
      const next = byEnd.get(key)?.find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      const onward = pointKey(next[0]) === key ? next : next.toReversed();
      points.push(...onward.slice(1));
    }
    return points;
  }

  const joined: LatLng[][] = [];
  for (const line of unused) {
    unused.delete(line);
    joined.push(extend(extend(line.toReversed()).reverse()));
  }
  return joined.filter(isLine);
}
