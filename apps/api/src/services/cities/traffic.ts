// The router's times are for empty streets. These allow for traffic.
import type { RoadRoute } from '@ohtli/contract';
import type { CityRow } from '../../database/models/cities';
import type { EmptyStreetRoute } from '../../maps/roads';
import { localHour } from '../../utils/zones';

type Traffic = Pick<CityRow, 'timezone' | 'trafficFactors'>;

export function secondsInTraffic(
  freeFlowS: number,
  city: Traffic,
  at: Date
): number {
  const factor = city.trafficFactors[localHour(city.timezone, at)];
  if (factor === undefined) throw new Error('A city has 24 traffic factors');
  return Math.round(freeFlowS * factor);
}

export const routeInTraffic = (
  { polyline, distanceM, freeFlowS }: EmptyStreetRoute,
  city: Traffic,
  at: Date
): RoadRoute => ({
  polyline,
  distanceM,
  durationS: secondsInTraffic(freeFlowS, city, at),
});
