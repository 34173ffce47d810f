// The cars that could take a ride.
import {
  addSeconds,
  MINUTE_S,
  WAITS,
  type LatLng,
  type NearbyCar,
} from '@ohtli/contract';
import type { CityRow } from '../../database/models/cities';
import {
  nearestFreeCars,
  type CarSearch,
  type FreeCar,
} from '../../database/queries/fleet';
import { keyedHash } from '../../utils/secrets';
import { secondsInTraffic } from '../cities/traffic';
import type { Context } from '../context';

const LONGEST_APPROACH_S = 20 * MINUTE_S;
// No car this far away arrives in time, and timing it would be slow.
const FARTHEST_M = 15_000;
const FIRST_RING_M = 1500;

/** Looks nearby first, and farther only for the types that are still short. */
async function freeCars(
  ctx: Context,
  search: CarSearch,
  farthestM: number,
  withinM = FIRST_RING_M
): Promise<FreeCar[]> {
  const heardAfter = addSeconds(ctx.clock.now(), -WAITS.silenceWhileFree);
  const cars = await nearestFreeCars(ctx.db, search, { heardAfter, withinM });
  const short = search.vehicleTypeIds.filter(
    (id) =>
      cars.filter((car) => car.vehicleTypeId === id).length < search.perType
  );
  if (short.length === 0 || withinM >= farthestM) return cars;

  const wider = { ...search, vehicleTypeIds: short };
  return [
    ...cars.filter((car) => !short.includes(car.vehicleTypeId)),
    ...(await freeCars(
      ctx,
      wider,
      farthestM,
      Math.min(withinM * 4, farthestM)
    )),
  ];
}

/** Free cars within 20 minutes by road, the nearest first. */
export async function carsByRoad(
  ctx: Context,
  city: CityRow,
  search: CarSearch
) {
  const cars = await freeCars(ctx, search, FARTHEST_M);
  const times = await ctx.map.roads.secondsTo(search.near, cars);
  const now = ctx.clock.now();
  return cars
    .map((car, index) => ({
      ...car,
      etaS: secondsInTraffic(times[index] ?? Infinity, city, now),
    }))
    .filter(({ etaS }) => etaS <= LONGEST_APPROACH_S)
    .sort((a, b) => a.etaS - b.etaS);
}

const SHOWN_WITHIN_M = 3000;
const KEY_LIFE_MS = 5 * MINUTE_S * 1000;

/** For the map on Home. Nothing here tells whose car it is. */
export async function carsAround(
  ctx: Context,
  near: LatLng
): Promise<NearbyCar[]> {
  const types = ctx.cities.at(near)?.vehicleTypes;
  if (!types) return [];
  const search = {
    near,
    vehicleTypeIds: types.map(({ id }) => id),
    perType: 4,
  };
  const period = Math.floor(ctx.clock.now().getTime() / KEY_LIFE_MS);
  const cars = await freeCars(ctx, search, SHOWN_WITHIN_M);
  return cars.map(({ driverId, lat, lng, heading }) => ({
    key: keyedHash(ctx.settings.HASH_KEY, `${driverId} ${period}`).slice(0, 12),
    lat,
    lng,
    heading,
  }));
}
