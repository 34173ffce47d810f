// A clock that runs like the system's, and can be moved forward.
import type { Clock } from '@ohtli/api/gateways/clock';

export class MovableClock implements Clock {
  constructor(public aheadS = 0) {}

  now(): Date {
    return new Date(Date.now() + this.aheadS * 1000);
  }
}
