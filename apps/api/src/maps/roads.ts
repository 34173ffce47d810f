// Routes and driving times on the imported streets, from Valhalla.
import type { LatLng } from '@ohtli/contract';
import { Actor } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import { Refusal } from '../errors/refusal';
import type { RefusalCode } from '../i18n/refusals';
import { valhallaConfig } from './valhalla-config';

/** Its time is for empty streets. Cities add their traffic. */
export interface EmptyStreetRoute {
  polyline: string;
  distanceM: number;
  freeFlowS: number;
}

interface RouteReply {
  trip: {
    legs: [{ shape: string }];
    summary: { length: number; time: number };
  };
}
interface MatrixReply {
  sources_to_targets: { durations: [number | null][] };
}
type LocateReply = [{ edges: { edge_info: { names?: string[] } }[] | null }];

const NO_ROAD = 171;
const REFUSAL_BY_ERROR: Record<number, RefusalCode> = {
  [NO_ROAD]: 'no_street_nearby',
  154: 'no_route', // too far
  442: 'no_route',
};

// Without a cutoff, a point 20 km from any street snaps to one in silence.
const SNAP_M = 400;

// Calls run on libuv's four threads. One is left for files, DNS and gzip.
const IN_FLIGHT = 3;
// A quote makes two calls at once, which leaves one thread for dispatch.
const QUOTES_AT_ONCE = 1;
const MOST_WAITING = 200;

/** Runs so many at once. Past a queue's worth, the rest are refused at once. */
function turnstile(atOnce: number) {
  const limit = pLimit(atOnce);
  return async <Result>(work: () => Promise<Result>) => {
    if (limit.pendingCount >= MOST_WAITING)
      throw new Refusal('busy', { retryAfterS: 1 });
    return limit(work);
  };
}

// In traffic an expressway is hardly quicker than an avenue, and metered trips
// are predicted better when it is timed like one. It is not avoided for that.
const CITY_CAR = {
  costing: 'auto',
  costing_options: { auto: { top_speed: 50, speed_penalty_factor: 0 } },
};

const onRoad = ({ lat, lng }: LatLng) => ({
  lat,
  lon: lng,
  search_cutoff: SNAP_M,
});

/** Where a person can get in or out. */
const atKerb = (point: LatLng) => ({
  ...onRoad(point),
  search_filter: {
    exclude_tunnel: true,
    exclude_bridge: true,
    exclude_ramp: true,
    max_road_class: 'primary',
  },
});

export class Roads {
  // A dropped Actor leaks and mixes up graphs, so each lives as long as Node.
  private static readonly opened = new Map<string, Roads>();
  private readonly limit = turnstile(IN_FLIGHT);
  /** Quotes queue here, so that dispatch never waits behind a crowd of them. */
  readonly whenSpare = turnstile(QUOTES_AT_ONCE);

  private constructor(private readonly actor: Actor) {}

  static open(graphDir: string): Roads {
    const roads =
      Roads.opened.get(graphDir) ??
      new Roads(new Actor(valhallaConfig(graphDir)));
    Roads.opened.set(graphDir, roads);
    return roads;
  }

  /** From a pickup to a dropoff. */
  ride(pickup: LatLng, dropoff: LatLng): Promise<EmptyStreetRoute> {
    return this.route([atKerb(pickup), atKerb(dropoff)]);
  }

  /** From a moving car, which may be on any road, to a stop. */
  drive(car: LatLng, stop: LatLng): Promise<EmptyStreetRoute> {
    return this.route([onRoad(car), atKerb(stop)]);
  }

  /** Empty-street seconds from each car to a stop, or null if it can't come. */
  async secondsTo(stop: LatLng, cars: LatLng[]): Promise<(number | null)[]> {
    if (cars.length === 0) return [];
    try {
      const reply = await this.ask<MatrixReply>('matrix', {
        sources: cars.map(onRoad),
        targets: [atKerb(stop)],
        verbose: false,
      });
      return reply.sources_to_targets.durations.map(([seconds]) => seconds);
    } catch (error) {
      if (isUnroutable(error)) return cars.map(() => null);
      throw error;
    }
  }

  /** The names of the street at a point. Null if no street is near. */
  async streetNamesAt(point: LatLng): Promise<string[] | null> {
    const [{ edges }] = await this.ask<LocateReply>('locate', {
      locations: [atKerb(point)],
      verbose: true,
    });
    if (!edges?.length) return null;
    return [...new Set(edges.flatMap((edge) => edge.edge_info.names ?? []))];
  }

  private async route(locations: object[]): Promise<EmptyStreetRoute> {
    const { trip } = await this.ask<RouteReply>('route', {
      locations,
      directions_type: 'none',
    });
    return {
      polyline: trip.legs[0].shape,
      distanceM: Math.round(trip.summary.length * 1000),
      freeFlowS: Math.round(trip.summary.time),
    };
  }

  private async ask<Reply>(
    action: 'route' | 'matrix' | 'locate',
    query: object
  ): Promise<Reply> {
    try {
      return (await this.limit(() =>
        this.actor[action]({ ...query, ...CITY_CAR })
      )) as Reply;
    } catch (error) {
      const code = REFUSAL_BY_ERROR[(error as { code: number }).code];
      throw code ? new Refusal(code) : error;
    }
  }
}

export const isUnroutable = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  Object.values(REFUSAL_BY_ERROR).includes(error.code);
