// Thins positions on their way to the disk. Those who follow a trip see every
// one, while dispatch and the trail need far fewer.
import { metresBetween, secondsBetween } from '@ohtli/contract';
import type { Sighting } from '../../database/queries/positions';

export const KEEP_EVERY_S = 5;
export const KEEP_EVERY_M = 50;

// Enough to outlast a short database outage without growing for ever.
const MOST_UNSAVED = 200_000;

export class SightingLog {
  private readonly cars = new Map<
    string,
    { kept: Sighting; latest: Sighting }
  >();
  private unsaved: Sighting[] = [];

  constructor(private readonly write: (batch: Sighting[]) => Promise<void>) {}

  note(sighting: Sighting): void {
    const car = this.cars.get(sighting.driverId);
    const canWait =
      car?.kept.tripId === sighting.tripId &&
      metresBetween(car.kept, sighting) < KEEP_EVERY_M;
    if (canWait) car.latest = sighting;
    else this.keep(sighting);
  }

  /** A car's last word is always saved, even if no other follows it. */
  saveDue(now: Date): Promise<void> {
    return this.save(
      (kept) => secondsBetween(kept.heardAt, now) >= KEEP_EVERY_S
    );
  }

  saveAll(): Promise<void> {
    return this.save(() => true);
  }

  private keep(sighting: Sighting): void {
    this.cars.set(sighting.driverId, { kept: sighting, latest: sighting });
    this.unsaved.push(sighting);
  }

  private async save(isStale: (kept: Sighting) => boolean): Promise<void> {
    for (const { kept, latest } of this.cars.values()) {
      if (!isStale(kept)) continue;
      if (latest === kept) this.cars.delete(kept.driverId);
      else this.keep(latest);
    }
    const batch = this.unsaved.splice(0);
    if (batch.length === 0) return;
    try {
      await this.write(batch);
    } catch (error) {
      this.unsaved = [...batch, ...this.unsaved].slice(-MOST_UNSAVED);
      throw error;
    }
  }
}
