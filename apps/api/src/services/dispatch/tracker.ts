// What this server remembers of the cars that report to it, so that a position
// costs no query.
import { PARCEL_CODE, type RideWatch, type RoadRoute } from '@ohtli/contract';
import { LRUCache } from 'lru-cache';
import type { Db, Tx } from '../../database/connection';
import {
  saveSightings,
  storedFix,
  type Fix,
} from '../../database/queries/positions';
import { Leg } from './leg';
import { SightingLog } from './sighting-log';

export interface Track {
  fix?: Fix;
  reroutedAt?: Date;
  /** Resolves to nothing for a driver with no trip. */
  leg?: Promise<Leg | undefined>;
  ride?: { tripId: string; watch: Promise<RideWatch> };
}

const CURRENT_LEG = `
  select id, leg, case when status = 'in_progress'
    and vehicle_type->>'code' <> '${PARCEL_CODE}' then polyline end as quoted
  from trips where driver_id = $1 and ended_at is null`;

interface CurrentLeg {
  id: string;
  leg: RoadRoute;
  quoted: string | null;
}

export class Tracker {
  private readonly tracks = new LRUCache<string, Track>({
    max: 50_000,
    memoMethod: () => ({}),
  });
  readonly sightings = new SightingLog((batch) =>
    saveSightings(this.db, batch)
  );

  constructor(
    private readonly db: Db,
    /** Since this server started, or last lost the database. */
    public listeningSince: Date
  ) {}

  trackOf(driverId: string): Track {
    return this.tracks.memo(driverId);
  }

  legOf(driverId: string): Promise<Leg | undefined> {
    const track = this.trackOf(driverId);
    track.leg ??= this.db.rows<CurrentLeg>(CURRENT_LEG, [driverId]).then(
      ([trip]) => trip && new Leg(trip.id, trip.leg, trip.quoted),
      (error: unknown) => {
        this.forgetLeg(driverId);
        throw error;
      }
    );
    return track.leg;
  }

  forgetLeg(driverId: string): void {
    delete this.tracks.peek(driverId)?.leg;
  }

  /** After a break in which any trip may have changed. */
  resume(now: Date): void {
    this.listeningSince = now;
    for (const driverId of this.tracks.keys()) this.forgetLeg(driverId);
  }

  /** The car may report to another server, so the stored fix may be newer. */
  async latestFix(driverId: string, tx?: Tx): Promise<Fix | undefined> {
    const stored = await storedFix(this.db, driverId, tx);
    const local = this.tracks.peek(driverId)?.fix;
    return local && (!stored || local.at > stored.at) ? local : stored;
  }

  save(): Promise<void> {
    return this.sightings.saveAll();
  }
}
