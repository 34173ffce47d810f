// The ETA counts down along a route, even one that passes a spot twice.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeLine, METRES_PER_DEGREE, RoutePath } from '@ohtli/contract';
import fc from 'fast-check';
import { Leg } from './leg';

// On the equator, in metres east and north.
const point = ([east, north]) => ({
  lat: north / METRES_PER_DEGREE,
  lng: east / METRES_PER_DEGREE,
});

const ROUTES = {
  'back along the same street': '0,0 600,0 100,0 100,300',
  'back along the other carriageway': '0,0 800,0 800,12 0,12',
  'round a block and across itself': '0,0 400,0 400,100 300,100 300,-300',
};

for (const [name, corners] of Object.entries(ROUTES)) {
  const polyline = encodeLine(
    corners.split(' ').map((pair) => point(pair.split(',').map(Number)))
  );
  const path = new RoutePath(polyline);
  const route = {
    polyline,
    distanceM: path.lengthM,
    durationS: path.lengthM / 5,
  };

  test(`follows a car with a shaky GPS ${name}`, () => {
    const drift = fc.integer({ min: -7, max: 7 });
    fc.assert(
      fc.property(fc.infiniteStream(fc.tuple(drift, drift)), (drifts) => {
        const leg = new Leg('trip', route);
        for (let alongM = 0; alongM < path.lengthM; alongM += 15) {
          const { lat, lng, heading } = path.at(alongM);
          const off = point(drifts.next().value);
          const fix = { lat: lat + off.lat, lng: lng + off.lng, heading };
          const { etaS } = leg.measure(fix).position;
          assert.ok(Math.abs(etaS - (path.lengthM - alongM) / 5) <= 5);
        }
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  test(`picks up a car that is already ${name}`, () => {
    const fix = path.at(path.lengthM - 350);
    assert.equal(new Leg('trip', route).measure(fix).position.distanceM, 350);
  });
}

test('a waiting car whose compass spins stays on its way out', () => {
  const polyline = encodeLine([point([0, 0]), point([600, 0]), point([0, 0])]);
  const leg = new Leg('trip', { polyline, distanceM: 1200, durationS: 240 });
  for (const heading of [90, 270, 0, 270]) {
    const { position } = leg.measure({ ...point([200, 0]), heading });
    assert.equal(position.distanceM, 1000);
  }
});
