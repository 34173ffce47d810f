// Fixed fares. A quote keeps its tariff and route, so nothing later alters it.
import { randomUUID } from 'node:crypto';
import {
  addSeconds,
  co2For,
  fareFor,
  isBookable,
  WAITS,
  type Moment,
  type Point,
  type VehicleKind,
  type Measured,
} from '@ohtli/contract';
import { insertQuotes } from '../../database/queries/quotes';
import { Refusal } from '../../errors/refusal';
import { utcOffsetMin } from '../../utils/zones';
import { describeCity } from '../cities/describe-city';
import { routeInTraffic } from '../cities/traffic';
import type { Context } from '../context';
import { carsByRoad } from '../dispatch/free-cars';

interface Ride {
  pickup: Point;
  dropoff: Point;
  scheduledFor?: Moment | null;
}

// The nearest car as the crow flies is not always the nearest by road.
const CARS_TIMED_PER_TYPE = 3;
const SHORTEST_RIDE_M = 20;

function priced(type: VehicleKind, route: Measured) {
  const { code, label, seats, baseFare, perKm, perMin, minFare } = type;
  const tariff = { baseFare, perKm, perMin, minFare };
  return {
    vehicleTypeId: type.id,
    vehicleType: { code, label, seats },
    tariff,
    fare: fareFor(tariff, route),
    co2OffsetKg: co2For(type.co2PerKm, route.distanceM),
  };
}

export async function quoteRide(ctx: Context, userId: string, ride: Ride) {
  const { pickup, dropoff } = ride;
  const now = ctx.clock.now();
  const city = ctx.cities.serving(pickup, 'pickup');
  ctx.cities.serving(dropoff, 'dropoff');
  const scheduledFor = ride.scheduledFor ? new Date(ride.scheduledFor) : null;
  if (scheduledFor && !isBookable(scheduledFor, now)) {
    throw new Refusal('outside_booking_window', { field: 'scheduledFor' });
  }

  const [emptyStreets, cars] = await ctx.map.roads.whenSpare(() =>
    Promise.all([
      ctx.map.roads.ride(pickup, dropoff),
      // Today's cars say nothing about a booking's.
      scheduledFor
        ? []
        : carsByRoad(ctx, city, {
            near: pickup,
            vehicleTypeIds: city.vehicleTypes.map(({ id }) => id),
            perType: CARS_TIMED_PER_TYPE,
          }),
    ])
  );
  if (emptyStreets.distanceM < SHORTEST_RIDE_M) {
    throw new Refusal('same_place', { field: 'dropoff' });
  }

  const departure = scheduledFor ?? now;
  const route = routeInTraffic(emptyStreets, city, departure);
  const quotes = city.vehicleTypes.map((type) => ({
    id: randomUUID(),
    userId,
    cityId: city.id,
    pickup,
    dropoff,
    scheduledFor,
    utcOffsetMin: utcOffsetMin(city.timezone, departure),
    distanceM: route.distanceM,
    durationS: route.durationS,
    expiresAt: addSeconds(now, WAITS.quoteLife),
    etaS: cars.find((car) => car.vehicleTypeId === type.id)?.etaS ?? null,
    ...priced(type, route),
  }));
  await insertQuotes(
    ctx.db,
    quotes.map((quote) => ({ ...quote, ...emptyStreets }))
  );
  return { route, quotes, city: describeCity(city, now) };
}
