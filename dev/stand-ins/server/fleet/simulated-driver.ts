// One driver, played through the same API that the driver app uses.
import {
  Refused,
  type Assignment,
  type Call,
  type LatLng,
  type Pose,
  type RoadRoute,
  type Shift,
} from '@ohtli/contract';
import { apiClient } from '../api-client';
import { DriverLink } from './driver-link';
import { Journey } from './journey';
import type { FleetOrders } from './orders';

/** What a driver has that isn't Ohtli's API. */
export interface Surroundings {
  serverUrl: string;
  /** A way to some spot near `home`, to drive while there is no work. */
  wander(from: LatLng, home: LatLng): Promise<RoadRoute | undefined>;
  /** What the passenger says on getting in, if her trip has a PIN. */
  hearPin(tripId: string): Promise<string | undefined>;
  onError(error: unknown): void;
}

const BOARDING_S = 60;
const REPORT_EVERY_S = 1;

export class SimulatedDriver {
  private readonly call: Call;
  private readonly link: DriverLink;
  private shift: Shift = { online: false, offer: null, trip: null };
  private journey?: Journey;
  private waitedS = 0;
  private silentS = Infinity;
  private acting?: Promise<void>;

  constructor(
    private readonly world: Surroundings,
    token: string,
    private readonly home: LatLng,
    private pose: Pose
  ) {
    this.call = apiClient(world.serverUrl, token);
    this.link = new DriverLink(
      world.serverUrl,
      token,
      (shift) => (this.shift = shift)
    );
  }

  async setOnline(online: boolean): Promise<void> {
    await (online ? this.call('goOnline', this.pose) : this.call('goOffline'));
    this.link.report(this.pose);
  }

  /** Lives through `elapsedS` of real time. */
  tick(elapsedS: number, { mode, speed }: FleetOrders): void {
    const { offer, trip } = this.shift;
    if (offer) this.act(() => this.call('acceptOffer', { id: offer.id }));
    else if (mode === 'drive' && trip) this.work(trip, elapsedS * speed);
    else if (mode === 'drive') this.cruise(elapsedS);

    this.silentS += elapsedS;
    // A car that is faster than life reports more often, to keep to its street.
    const pace = mode === 'drive' && trip ? speed : 1;
    if (this.silentS * pace >= REPORT_EVERY_S) {
      this.silentS = 0;
      this.link.report(this.pose);
    }
  }

  async stop(): Promise<void> {
    this.link.close();
    await this.acting;
  }

  private work({ id, status, leg }: Assignment, seconds: number): void {
    if (status === 'driver_arrived') {
      this.waitedS += seconds;
      if (this.waitedS >= BOARDING_S)
        this.act(async () =>
          this.call('startTrip', { id, pin: await this.world.hearPin(id) })
        );
      return;
    }
    this.waitedS = 0;
    if (!leg) return;
    if (this.journey?.route.polyline !== leg.polyline) {
      this.journey = new Journey(leg, this.pose);
    } else if (this.journey.arrived) {
      const step = status === 'in_progress' ? 'completeTrip' : 'arriveAtPickup';
      this.act(() => this.call(step, { id }));
    }
    this.pose = this.journey.drive(seconds);
  }

  private cruise(seconds: number): void {
    if (this.journey && !this.journey.arrived) {
      this.pose = this.journey.drive(seconds);
      return;
    }
    this.act(async () => {
      const route = await this.world.wander(this.pose, this.home);
      this.journey = route && new Journey(route, this.pose);
    });
  }

  /** One thing at a time. A refusal means the trip moved on, as the feed will say. */
  private act(action: () => Promise<unknown>): void {
    this.acting ??= action()
      .then(
        () => {},
        (error: unknown) => {
          if (!(error instanceof Refused)) this.world.onError(error);
        }
      )
      .finally(() => (this.acting = undefined));
  }
}
