// Setting up a city. Every server hears of each change and reloads.
import type { Parsed } from '@ohtli/contract';
import { locking, type Tx } from '../../database/connection';
import type { CityRecord, CityRow } from '../../database/models/cities';
import { found, Refusal } from '../../errors/refusal';
import {
  FEWEST_TRIPS_TO_FIT,
  fittedTrafficFactors,
} from '../cities/traffic-fit';
import type { Context } from '../context';
import { coversStreets, describeArea, keptBoundary } from './boundaries';
import { ifTaken } from './unique';

const vehicleKindsOf = (ctx: Context, where: { cityId?: string }) =>
  ctx.db.vehicleTypes.findAll({ where, order: ['serial'], raw: true });

export async function everyCity(ctx: Context) {
  const kinds = await vehicleKindsOf(ctx, {});
  const cities = await ctx.db.cities.findAll({
    attributes: ['id', 'name', 'timezone', 'active', 'paymentKinds'],
    order: [['active', 'desc'], 'name'],
    raw: true,
  });
  return cities.map((city: CityRow) => ({
    ...city,
    vehicleTypes: kinds.filter(({ cityId }) => cityId === city.id),
  }));
}

export async function citySetup(ctx: Context, id: string) {
  const { boundary, ...city }: CityRow = found(
    await ctx.db.cities.findByPk(id, { raw: true })
  );
  return {
    ...city,
    ...(await describeArea(ctx, boundary)),
    vehicleTypes: await vehicleKindsOf(ctx, { cityId: id }),
  };
}

export async function suggestedFactors(ctx: Context, cityId: string) {
  const fit = await fittedTrafficFactors(ctx, cityId);
  return fit.tripCount < FEWEST_TRIPS_TO_FIT ? { ...fit, factors: null } : fit;
}

/** Refuses a change that would leave an active city with nothing to ride. */
async function reviseCity(
  ctx: Context,
  id: string,
  change: (city: CityRecord, transaction: Tx) => Promise<unknown>
) {
  await ctx.db.transaction(async (transaction) => {
    const city = found(await ctx.db.cities.findByPk(id, locking(transaction)));
    await change(city, transaction);
    const where = { cityId: id, active: true };
    const offered = await ctx.db.vehicleTypes.count({ where, transaction });
    if (city.active && offered === 0)
      throw new Refusal('city_without_vehicles');
    await ctx.bus.publish('cities', null, transaction);
  });
  // The operator's next request must see the change, whenever the bus reloads.
  await ctx.cities.load();
}

export async function openCity(
  ctx: Context,
  { boundaryId, ...details }: Parsed<'addCity'>
) {
  const boundary = await keptBoundary(ctx, boundaryId);
  const { id } = await ctx.db.transaction(async (transaction) => {
    await ctx.bus.publish('cities', null, transaction);
    return ctx.db.cities
      .create({ ...details, boundary, active: false }, { transaction })
      .catch(ifTaken('name', details.name));
  });
  await ctx.cities.load();
  return { id };
}

export async function editCity(
  ctx: Context,
  { id, boundaryId, ...details }: Parsed<'changeCity'>
) {
  const boundary = boundaryId ? await keptBoundary(ctx, boundaryId) : undefined;
  const losesStreets = boundary && !(await coversStreets(ctx, boundary));
  await reviseCity(ctx, id, (city, transaction) => {
    if (city.active && losesStreets) {
      throw new Refusal('city_without_streets', { field: 'boundaryId' });
    }
    return city
      .update({ ...details, boundary }, { transaction })
      .catch(ifTaken('name', details.name));
  });
}

export async function startService(ctx: Context, id: string) {
  const { boundary } = found(await ctx.db.cities.findByPk(id));
  if (!(await coversStreets(ctx, boundary))) {
    throw new Refusal('city_without_streets');
  }
  await adjustCity(ctx, { id, active: true });
}

export const adjustCity = (
  ctx: Context,
  { id, ...changes }: Pick<CityRow, 'id'> & Partial<CityRow>
) =>
  reviseCity(ctx, id, (city, transaction) =>
    city.update(changes, { transaction })
  );

export const offerVehicleKind = (
  ctx: Context,
  { id: cityId, ...details }: Parsed<'addVehicleKind'>
) =>
  reviseCity(ctx, cityId, (_city, transaction) =>
    ctx.db.vehicleTypes
      .create({ ...details, cityId }, { transaction })
      .catch(ifTaken('code', details.code))
  );

export const editVehicleKind = (
  ctx: Context,
  { id: cityId, code, ...details }: Parsed<'changeVehicleKind'>
) =>
  reviseCity(ctx, cityId, async (_city, transaction) => {
    const where = { cityId, code };
    const kind = await ctx.db.vehicleTypes.findOne({ where, transaction });
    await found(kind).update(details, { transaction });
  });
