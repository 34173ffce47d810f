// The car, what is left of its route, and her own position.
import { isDriven, RoutePath, type Trip } from '@ohtli/contract';
import { useMemo } from 'react';
import { PageMap } from '../../layout/MapPage';
import { useCarPosition } from '../../store/positions';
import { useWhereabouts } from '../../store/whereabouts';

const CLOSE_ENOUGH_M = 400;

export function TripMap({ trip }: { trip: Trip }) {
  const { status, pickup, dropoff, driverId } = trip;
  const here = useWhereabouts(({ here }) => here);
  const car = useCarPosition(trip);
  const polyline = (isDriven(status) && trip.leg?.polyline) || trip.polyline;
  const path = useMemo(() => new RoutePath(polyline), [polyline]);
  const route = useMemo(
    () => (car ? path.ahead(car) : path.points),
    [path, car]
  );
  const cars = useMemo(
    () => (car && driverId ? [{ ...car, key: driverId }] : []),
    [car, driverId]
  );

  const aboard = status === 'in_progress';
  const stops = isDriven(status)
    ? [aboard ? dropoff : pickup]
    : [pickup, dropoff];
  // The camera closes in each time that the distance halves.
  const nearness =
    car && Math.floor(Math.log2(Math.max(car.distanceM, CLOSE_ENOUGH_M)));

  return (
    <PageMap
      frame={[...stops, ...route, ...cars]}
      frameKey={[status, driverId, nearness].join()}
      route={route}
      pickup={aboard ? undefined : pickup}
      dropoff={dropoff}
      me={here}
      cars={cars}
    />
  );
}
