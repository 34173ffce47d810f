// All that a watcher is ever sent about a trip. Each field is named, so that a
// new column of the trip reaches no one by accident.
import {
  encodeLine,
  firstName,
  isDriven,
  isParcel,
  RoutePath,
  secondsBetween,
  WAITS,
  type SharedTrip,
} from '@ohtli/contract';
import type { TripRow } from '../../database/models/trips';
import type { Fix } from '../../database/queries/positions';
import { found } from '../../errors/refusal';
import type { Dated } from '../../utils/dated';
import type { Context } from '../context';
import { Leg } from '../dispatch/leg';
import { carOf, passengerOf } from '../safety/whereabouts';

function progressOf({ id, leg, status }: TripRow, car: Fix | null) {
  if (!leg || !car) return { position: null, route: null };
  return {
    position: new Leg(id, leg).measure(car).position,
    route: isDriven(status)
      ? encodeLine(new RoutePath(leg.polyline).ahead(car))
      : null,
  };
}

const isArrivalOverdue = (trip: TripRow, now: Date) =>
  trip.completedAt !== null &&
  !trip.arrivedSafelyAt &&
  !isParcel(trip) &&
  secondsBetween(trip.completedAt, now) >= WAITS.safeArrival;

export async function watcherView(
  ctx: Context,
  tripId: string
): Promise<Dated<SharedTrip>> {
  const trip = found(await ctx.db.trips.findByPk(tripId, { raw: true }));
  const [user, car, passengerPosition, openAlerts] = await Promise.all([
    ctx.db.users.findByPk(trip.userId, { attributes: ['name'] }).then(found),
    carOf(ctx, trip),
    passengerOf(ctx, trip),
    ctx.db.safetyAlerts.count({ where: { tripId, resolvedAt: null } }),
  ]);
  const { driver } = trip;
  return {
    version: trip.version,
    status: trip.status,
    parcel: isParcel(trip),
    passengerFirstName: firstName(user.name),
    vehicleType: trip.vehicleType,
    driver: driver && {
      firstName: firstName(driver.name),
      photoUrl: driver.photoUrl,
      rating: driver.rating,
      vehicleMake: driver.vehicleMake,
      vehicleColor: driver.vehicleColor,
      plate: driver.plate,
    },
    ...progressOf(trip, car),
    passengerPosition,
    endedAt: trip.endedAt,
    checkInAt: trip.checkInAt,
    allWellAt: trip.allWellAt,
    emergencyAt: trip.emergencyAt,
    operatorAlerted: openAlerts > 0,
    arrivedSafelyAt: trip.arrivedSafelyAt,
    arrivalOverdue: isArrivalOverdue(trip, ctx.clock.now()),
  };
}
