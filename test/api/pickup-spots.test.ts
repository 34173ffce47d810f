// Where a car stops for a pin, and what the pin is called.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeLine, metresBetween } from '@ohtli/contract';
import { withExtractFile } from '../../dev/demo/map/extract-file';
import { refusal } from '../support/assertions';
import { newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';
import { at, town } from '../support/town';

const server = await withExtractFile(town().extract, (MAP_FILE) =>
  serverForFile({ MAP_FILE })
);
const ana = await newPassenger(server);

for (const [where, pin, kerb] of [
  ["in an expressway's lanes", at(500, -60), at(500, 0)],
  ['on a ramp', at(80, -48), at(80, 0)],
  ['in a tunnel', at(70, 940), at(70, 1000)],
  ['on an overpass', at(470, 940), at(470, 1000)],
]) {
  test(`no ride starts or ends ${where}`, async () => {
    const [here, there] = [pin, at(400, 500)].map((point) => ({
      ...point,
      address: 'Aquí',
    }));
    const lineOf = async (pickup, dropoff) =>
      decodeLine(
        (await ana.call('createQuotes', { pickup, dropoff })).route.polyline
      );
    assert.ok(metresBetween((await lineOf(here, there))[0], kerb) < 5);
    assert.ok(metresBetween((await lineOf(there, here)).at(-1), kerb) < 5);
  });
}

test('a pin is named by its door, corner, block or landmark', async () => {
  for (const [pin, name] of [
    [at(300, 4), 'Chiapas 157'],
    [at(202, 215), 'Orizaba y Av. Álvaro Obregón'],
    [at(203, 480), 'Orizaba, entre Av. 5 de Mayo y Xola'],
    [at(890, 603), 'Metro Xola, Xola, entre Orozco y Berra y Calle 2'],
    [at(200, 1150), 'Orizaba, cerca de Av. 2'],
  ]) {
    const place = await ana.call('getPlaceAt', pin);
    assert.equal(place.name, name);
    assert.equal(place.address, 'Roma Norte, Ciudad de México');
    assert.equal(metresBetween(place, pin), 0);
  }
});

test('a pin on an expressway is named after the street where the car stops', async () => {
  assert.match(
    (await ana.call('getPlaceAt', at(480, -60))).name,
    /^Chiapas, entre/
  );
});

test('a pin far from any street is refused', async () => {
  await refusal(ana.call('getPlaceAt', at(3000, 3000)), 'no_street_nearby');
});
