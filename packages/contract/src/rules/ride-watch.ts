// Notices a car that leaves its route or stands still, from its positions alone.
import { metresBetween, type LatLng } from './geo';
import { WAITS } from './limits';

export const DETOUR_M = 500;
// Nearer than a detour starts, so a car on the edge is asked about only once.
const BACK_ON_ROUTE_M = 250;
// A parked car's GPS wanders about this far.
const SAME_SPOT_M = 60;
/** So many positions in a row must agree, so that a stray one changes nothing. */
const AGREEING = 3;

interface Seen extends LatLng {
  at: Date;
}

export class RideWatch {
  private detouring = false;
  private againstRoute = 0;
  private stop?: Seen;
  private stopNoticed = false;
  private awayFromStop = 0;

  /** `earlier` positions, oldest first, count towards a stop. */
  constructor(earlier: Seen[] = []) {
    for (const seen of earlier) this.stoppedForS(seen);
  }

  /** Names each detour and each stop once. */
  see(seen: Seen, offRouteM: number): 'off_route' | 'standstill' | undefined {
    const stoppedS = this.stoppedForS(seen);
    if (this.beginsDetour(offRouteM)) return 'off_route';
    if (stoppedS < WAITS.standstill || this.stopNoticed) return undefined;
    this.stopNoticed = true;
    return 'standstill';
  }

  private beginsDetour(offRouteM: number): boolean {
    const disagrees = this.detouring
      ? offRouteM < BACK_ON_ROUTE_M
      : offRouteM >= DETOUR_M;
    this.againstRoute = disagrees ? this.againstRoute + 1 : 0;
    if (this.againstRoute < AGREEING) return false;
    this.againstRoute = 0;
    this.detouring = !this.detouring;
    return this.detouring;
  }

  private stoppedForS(seen: Seen): number {
    if (this.stop && metresBetween(this.stop, seen) <= SAME_SPOT_M) {
      this.awayFromStop = 0;
      return (seen.at.getTime() - this.stop.at.getTime()) / 1000;
    }
    if (!this.stop || ++this.awayFromStop >= AGREEING) {
      this.stop = seen;
      this.stopNoticed = false;
      this.awayFromStop = 0;
    }
    return 0;
  }
}
