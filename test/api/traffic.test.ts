// Minutes follow the hour of the ride, and factors follow completed trips.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FEWEST_TRIPS_TO_FIT,
  fittedTrafficFactors,
} from '@ohtli/api/services/cities/traffic-fit';
import { addSeconds, DAY_S } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { newDriver, newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { db, cities, clock } = server.ctx;
const { id } = cities.serving(SPOTS.roma);
const ana = await newPassenger(server);

const inMexicoCity = (days, time) =>
  `${addSeconds(clock.now(), days * DAY_S)
    .toISOString()
    .slice(0, 10)}T${time}:00-06:00`;

test("a booking is timed by its own hour in the city's zone", async () => {
  const trafficFactors = Array(24).fill(2).with(18, 4);
  await db.cities.update({ trafficFactors }, { where: { id } });
  await cities.load();
  const calm = await ana.quote({ scheduledFor: inMexicoCity(2, '17:59') });
  const rush = await ana.quote({ scheduledFor: inMexicoCity(2, '18:00') });
  assert.equal(rush.durationS, 2 * calm.durationS);
  assert.ok(rush.fare > calm.fare);
});

test('factors are fitted once there are enough trips, and are not applied', async () => {
  const driver = await newDriver(server);
  await ana.request();
  const trip = await db.trips.findByPk(await driver.driveTo(), { raw: true });
  const current = cities.byId(id).trafficFactors;
  assert.deepEqual(
    (await fittedTrafficFactors(server.ctx, id)).factors,
    current
  );

  const driven = (time, factor) => {
    const inProgressAt = new Date(inMexicoCity(-2, time));
    const completedAt = addSeconds(inProgressAt, trip.freeFlowS * factor);
    return { inProgressAt, completedAt };
  };
  // This one was left running for hours.
  await db.trips.update(driven('08:30', 40), { where: { id: trip.id } });
  const { id: _id, serial: _serial, ...terms } = trip;
  await db.trips.bulkCreate(
    [driven('08:30', 3), driven('23:30', 2)].flatMap((times) =>
      Array.from({ length: FEWEST_TRIPS_TO_FIT }, () => ({
        ...terms,
        ...times,
        quoteId: crypto.randomUUID(),
      }))
    )
  );

  const { factors, tripCount } = await fittedTrafficFactors(server.ctx, id);
  assert.equal(tripCount, 2 * FEWEST_TRIPS_TO_FIT + 1);
  assert.deepEqual([factors[8], factors[15], factors[23]], [2.75, 2.45, 2.18]);
  assert.deepEqual((await db.cities.findByPk(id)).trafficFactors, current);
});
