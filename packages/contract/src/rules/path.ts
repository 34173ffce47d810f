// A route's line, measured once so that a car can be placed along it cheaply.
import polyline from '@mapbox/polyline';
import { firstWhere } from './bisect';
import {
  headingBetween,
  metresBetween,
  offsetM,
  pointBetween,
  shortestTurn,
  type LatLng,
} from './geo';

const PRECISION = 6;

export const decodeLine = (encoded: string): LatLng[] =>
  polyline.decode(encoded, PRECISION).map(([lat, lng]) => ({ lat, lng }));

export const encodeLine = (points: LatLng[]): string =>
  polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    PRECISION
  );

interface Stretch {
  from: LatLng;
  to: LatLng;
  startM: number;
  lengthM: number;
}

// Each doubt counts like so many metres between a car and a stretch.
const JUMP_DOUBT = { mostM: 25, backward: 0.5, forward: 0.1 };

function jumpDoubtM(forwardM: number) {
  const { mostM, backward, forward } = JUMP_DOUBT;
  return Math.min(mostM, forwardM * (forwardM < 0 ? -backward : forward));
}

const headingDoubtM = (road: number, car = road) =>
  Math.abs(shortestTurn(road, car)) > 135 ? 22 : 0;

type Car = LatLng & { heading?: number };

function likeliest(stretches: Stretch[], car: Car, lastAlongM?: number) {
  let best = { alongM: 0, offM: Infinity };
  let leastDoubtM = Infinity;
  for (const { from, to, startM, lengthM } of stretches) {
    const [x, y] = offsetM(from, car);
    const [dx, dy] = offsetM(from, to);
    const projected = lengthM && (x * dx + y * dy) / lengthM ** 2;
    const share = Math.min(1, Math.max(0, projected));
    const offM = Math.sqrt((x - dx * share) ** 2 + (y - dy * share) ** 2);
    if (offM >= leastDoubtM) continue;

    const alongM = startM + lengthM * share;
    const doubtM =
      offM +
      jumpDoubtM(alongM - (lastAlongM ?? alongM)) +
      headingDoubtM(headingBetween(from, to), car.heading);
    if (doubtM < leastDoubtM) [best, leastDoubtM] = [{ alongM, offM }, doubtM];
  }
  return { place: best, doubtM: leastDoubtM };
}

export class RoutePath {
  readonly points: LatLng[];
  readonly lengthM: number = 0;
  private readonly stretches: Stretch[] = [];

  constructor(encoded: string) {
    this.points = decodeLine(encoded);
    for (const [index, to] of this.points.entries()) {
      const from = this.points[index - 1] ?? to;
      const lengthM = metresBetween(from, to);
      this.stretches.push({ from, to, startM: this.lengthM, lengthM });
      this.lengthM += lengthM;
    }
  }

  /**
   * How far along the line a car is, and how far off it. Where the line passes
   * a spot twice, the car's heading and where it last was tell which time.
   */
  locate(car: Car, lastAlongM?: number): { alongM: number; offM: number } {
    if (lastAlongM !== undefined) {
      // Farther off, the jump alone is doubt enough to lose to a good fit here.
      const { mostM, backward, forward } = JUMP_DOUBT;
      const nearby = this.stretches.slice(
        this.indexAt(lastAlongM - mostM / backward),
        this.indexAt(lastAlongM + mostM / forward) + 1
      );
      const { doubtM, place } = likeliest(nearby, car, lastAlongM);
      if (doubtM < mostM) return place;
    }
    return likeliest(this.stretches, car, lastAlongM).place;
  }

  /** Where a car is, and which way it faces, after so many metres. */
  at(alongM: number): LatLng & { heading: number } {
    const stretch = this.stretches[this.indexAt(alongM)];
    if (!stretch) throw new RangeError('The route has no points');
    const { from, to, startM, lengthM } = stretch;
    const share = Math.min(1, lengthM && (alongM - startM) / lengthM);
    return {
      ...pointBetween(from, to, Math.max(0, share)),
      heading: headingBetween(from, to),
    };
  }

  /** What is left of the line for a car at this point. */
  ahead(car: LatLng): LatLng[] {
    const { alongM } = this.locate(car);
    return [this.at(alongM), ...this.points.slice(this.indexAt(alongM))];
  }

  private indexAt(alongM: number): number {
    const endsBeyond = (index: number) =>
      (this.stretches[index + 1]?.startM ?? Infinity) > alongM;
    return firstWhere(0, this.stretches.length - 1, endsBeyond);
  }
}
