// A city as the app sees it.
import type { LatLng, ServiceCity } from '@ohtli/contract';
import type { CityRow } from '../../database/models/cities';
import type { Dated } from '../../utils/dated';
import { clockOf } from '../../utils/zones';
import type { Context } from '../context';

export function describeCity(city: CityRow, now: Date): Dated<ServiceCity> {
  const { id, name, timezone, paymentKinds, safetyNotice } = city;
  return {
    id,
    name,
    timezone,
    paymentKinds,
    safetyNotice,
    ...clockOf(timezone, now),
  };
}

export function describeCityAt(ctx: Context, point: LatLng) {
  const city = ctx.cities.at(point);
  return city ? describeCity(city, ctx.clock.now()) : null;
}
