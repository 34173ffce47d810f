// Follows a car along its route, so an ETA needs no routing call.
import { RoutePath, type CarPosition, type RoadRoute } from '@ohtli/contract';
import type { Fix } from '../../database/queries/positions';
import type { Dated } from '../../utils/dated';

export class Leg {
  private readonly path: RoutePath;
  private readonly quotedPath?: RoutePath;
  private lastAlongM?: number;

  /** `quoted` is the route that she was shown, given once she is aboard. */
  constructor(
    readonly tripId: string,
    private readonly route: RoadRoute,
    quoted?: string | null
  ) {
    this.path = new RoutePath(route.polyline);
    if (quoted)
      this.quotedPath =
        quoted === route.polyline ? this.path : new RoutePath(quoted);
  }

  /** What is left to drive, and how far the car is from the route. */
  measure(fix: Fix): { position: Dated<CarPosition>; offM: number } {
    const { alongM, offM } = this.path.locate(fix, this.lastAlongM);
    this.lastAlongM = alongM;
    const left = this.path.lengthM && 1 - alongM / this.path.lengthM;
    // The spread comes last: fields added after one cost V8 several times more.
    const position = {
      tripId: this.tripId,
      distanceM: Math.round(this.route.distanceM * left),
      etaS: Math.round(this.route.durationS * left),
      ...fix,
    };
    return { position, offM };
  }

  /**
   * How far the car is from the quoted route, while she is aboard. A leg is
   * rerouted to follow the car, so its own `offM` would hide any detour.
   */
  detourM(fix: Fix, offM: number): number | undefined {
    return this.quotedPath === this.path
      ? offM
      : this.quotedPath?.locate(fix).offM;
  }
}
