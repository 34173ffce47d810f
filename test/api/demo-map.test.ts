import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '@ohtli/contract';
import fc from 'fast-check';
import { DEMO_DRIVERS } from '../../dev/demo/drivers';
import { demoExtract } from '../../dev/demo/map';
import { SPOTS } from '../../dev/demo/spots';
import { newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const ana = await newPassenger(server);
const ride = (pickup, dropoff) =>
  ana.call('createQuotes', {
    pickup: { ...pickup, address: 'Origen' },
    dropoff: { ...dropoff, address: 'Destino' },
  });

async function assertDirect(from, to) {
  const { route } = await ride(from, to);
  assert.ok(
    route.distanceM < 1.6 * metresBetween(from, to) + 1500,
    JSON.stringify({ from, to, metres: route.distanceM })
  );
}

test('the demo map is the same every time, so it is imported once', () => {
  assert.ok(demoExtract().equals(demoExtract()));
});

test('landmarks are found near their real positions, and can be reached', async () => {
  for (const [q, real] of Object.entries({
    zocalo: SPOTS.zocalo,
    'palacio de bellas artes': SPOTS.bellasArtes,
    'angel de la independencia': SPOTS.angel,
    xola: { lat: 19.3952, lng: -99.1378 },
    'aeropuerto terminal 2': { lat: 19.4215, lng: -99.0785 },
    'parque mexico': { lat: 19.412, lng: -99.1693 },
  })) {
    const places = await ana.call('searchPlaces', { q });
    const place = places.find((each) => metresBetween(each, real) < 250);
    assert.ok(place, q);
    await assertDirect(SPOTS.roma, place);
  }
});

test("every spot and driver's home leads to every other in its city", async () => {
  const stops = new Set([
    ...Object.values(SPOTS),
    ...DEMO_DRIVERS.map(({ home }) => home),
  ]);
  for (const from of stops) {
    for (const to of stops) {
      const apart = metresBetween(from, to);
      if (apart > 0 && apart < 50_000) await assertDirect(from, to);
    }
  }
});

test('any point of Mexico City can be left and reached', async () => {
  const degrees = (min, max) => fc.integer({ min, max }).map((n) => n / 1000);
  const points = fc
    .record({ lat: degrees(19_330, 19_490), lng: degrees(-99_220, -99_060) })
    .filter((point) => metresBetween(point, SPOTS.roma) > 500);
  await fc.assert(
    fc.asyncProperty(points, async (point) => {
      await assertDirect(point, SPOTS.roma);
      await assertDirect(SPOTS.roma, point);
    }),
    { seed: 1, numRuns: 30 }
  );
});

test('Roma to Bellas Artes starts at its corner and takes about a quarter of an hour', async () => {
  const { lat, lng } = SPOTS.roma;
  const corner = await ana.call('getPlaceAt', { lat, lng });
  assert.match(corner.name, /Orizaba|Álvaro Obregón/);
  const { route } = await ride(SPOTS.roma, SPOTS.bellasArtes);
  assert.ok(Math.abs(route.durationS / 60 - 15) <= 3, `${route.durationS} s`);
});

test('Eje Central runs north only', async () => {
  const south = { lat: 19.428, lng: -99.14182 };
  const north = { lat: 19.433, lng: -99.14108 };
  const withTraffic = (await ride(south, north)).route.distanceM;
  const against = (await ride(north, south)).route.distanceM;
  assert.ok(withTraffic < metresBetween(south, north) + 20);
  assert.ok(against > withTraffic + 150);
});

test('each city offers its own vehicle types', async () => {
  const codes = ({ quotes }) =>
    quotes.map(({ vehicleType }) => vehicleType.code).sort();
  const [minerva] = await ana.call('searchPlaces', { q: 'la minerva' });
  assert.deepEqual(codes(await ride(SPOTS.guadalajara, minerva)), [
    'car',
    'executive',
  ]);
  assert.deepEqual(codes(await ride(SPOTS.roma, SPOTS.zocalo)), [
    'car',
    'foreigner',
    'parcel',
    'van',
  ]);
});
