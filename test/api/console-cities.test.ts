import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fareFor, LIMITS } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { startDevServer } from '../../dev/server/dev-server';
import { freePort } from '../../dev/server/free-port';
import { eventually, refusal } from '../support/assertions';
import { jsonFile, signedInOperator, squareAround } from '../support/operator';
import { clientOf, newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const operator = await signedInOperator(server);
const [capital] = await operator('listCities');

const DETAILS = {
  timezone: 'America/Mexico_City',
  paymentKinds: ['cash'],
  safetyNotice: null,
};
const CAR = {
  code: 'car',
  label: 'Auto',
  seats: 4,
  co2PerKm: 0.18,
  active: true,
  baseFare: 900,
  perKm: 500,
  perMin: 150,
  minFare: 3000,
};
const MERIDA = { lat: 20.97, lng: -89.62 };

const upload = (spot) =>
  operator('uploadBoundary', { file: jsonFile(squareAround(spot)) });
const addCity = async (name, spot) =>
  operator('addCity', {
    ...DETAILS,
    name,
    boundaryId: (await upload(spot)).id,
  });

test('a city with no streets can be prepared but not activated', async () => {
  const { id } = await addCity('Mérida', MERIDA);
  await operator('addVehicleKind', { ...CAR, id });
  await refusal(operator('activateCity', { id }), 'city_without_streets');
  const city = await operator('inspectCity', { id });
  assert.deepEqual([city.active, city.hasStreets], [false, false]);

  assert.ok(
    (await refusal(addCity('Mérida', MERIDA), 'already_taken')).body.fields.name
  );
  assert.ok(
    (await refusal(operator('addVehicleKind', { ...CAR, id }), 'already_taken'))
      .body.fields.code
  );
});

test('an active city always has streets and something to ride', async () => {
  const { id } = await addCity('Zona Centro', SPOTS.roma);
  await refusal(operator('activateCity', { id }), 'city_without_vehicles');
  await operator('addVehicleKind', { ...CAR, id });
  await operator('activateCity', { id });

  await refusal(
    operator('changeVehicleKind', { ...CAR, id, active: false }),
    'city_without_vehicles'
  );
  const boundaryId = (await upload(MERIDA)).id;
  await refusal(
    operator('changeCity', { ...DETAILS, id, name: 'Zona', boundaryId }),
    'city_without_streets'
  );
  await operator('pauseCity', { id });
});

test('a change reaches another server without a restart', async (t) => {
  const other = await startDevServer({
    ...server.environment,
    PORT: String(await freePort()),
  });
  t.after(() => other.close());
  const ana = await newPassenger(other);
  const before = await ana.quote();

  const { id, name } = capital;
  const safetyNotice = { es: 'Usa el cinturón', en: 'Wear your seat belt' };
  await operator('changeCity', { ...DETAILS, id, name, safetyNotice });
  await operator('setTrafficFactors', {
    id,
    trafficFactors: Array(24).fill(5),
  });
  await operator('changeVehicleKind', { ...CAR, id });
  await eventually(
    async () => (await ana.quote()).tariff.baseFare === CAR.baseFare
  );

  const ride = { pickup: SPOTS.roma, dropoff: SPOTS.bellasArtes };
  const { quotes, city } = await clientOf(other, ana.token)(
    'createQuotes',
    ride
  );
  assert.equal(quotes[0].fare, fareFor(CAR, quotes[0]));
  assert.ok(quotes[0].durationS > before.durationS);
  assert.deepEqual(
    [city.safetyNotice, city.paymentKinds],
    [safetyNotice, ['cash']]
  );

  await operator('pauseCity', { id });
  await eventually(() => !other.ctx.cities.at(SPOTS.roma));
  await operator('activateCity', { id });

  const { data } = await operator('listAuditTrail');
  const entry = data.find(({ action }) => action === 'changeVehicleKind');
  assert.deepEqual([entry.subjectId, entry.details.perKm], [id, CAR.perKm]);
});

test('a city with few trips is offered no fitted factors', async () => {
  assert.deepEqual(await operator('fitTrafficFactors', { id: capital.id }), {
    factors: null,
    tripCount: 0,
  });
});

test('a file may be 20 MB, while other bodies stay at 64 KB', async () => {
  const padded = (bytes) =>
    Buffer.from(JSON.stringify(squareAround(SPOTS.roma)).padEnd(bytes));
  assert.ok(
    (await operator('uploadBoundary', { file: padded(LIMITS.uploadBytes) }))
      .hasStreets
  );

  const file = padded(LIMITS.uploadBytes + 1);
  assert.match(
    (await refusal(operator('uploadBoundary', { file }), 'too_large')).message,
    /20 MB/
  );
  const name = 'x'.repeat(LIMITS.bodyBytes);
  assert.match(
    (await refusal(operator('addCity', { name }), 'too_large')).message,
    /64 KB/
  );
  await refusal(operator('uploadBoundary', {}), 'boundary_not_geojson');
});
