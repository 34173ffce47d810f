import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { co2For, fareFor, pesos } from './fare';

const tariff = { baseFare: 1500, perKm: 620, perMin: 210, minFare: 4500 };

test('a fare is the formula, rounded once to whole pesos', () => {
  // 15 + 6.20 × 4.4 + 2.10 × 14.5 = 72.73
  assert.equal(fareFor(tariff, { distanceM: 4400, durationS: 870 }), 7300);
  assert.equal(fareFor(tariff, { distanceM: 300, durationS: 60 }), 4500);
});

test('exactly half a peso rounds up, and a hair under it rounds down', () => {
  const perKm = { baseFare: 0, perKm: 100, perMin: 0, minFare: 0 };
  assert.equal(fareFor(perKm, { distanceM: 2500, durationS: 0 }), 300);
  assert.equal(fareFor(perKm, { distanceM: 2499, durationS: 0 }), 200);
});

test('any fare is whole pesos, within half a peso of the formula', () => {
  const money = fc.nat(20_000);
  const tariffs = fc.record({
    baseFare: money,
    perKm: money,
    perMin: money,
    minFare: money,
  });
  const rides = fc.record({
    distanceM: fc.nat(500_000),
    durationS: fc.nat(40_000),
  });
  fc.assert(
    fc.property(tariffs, rides, (t, ride) => {
      const metered =
        t.baseFare +
        (t.perKm * ride.distanceM) / 1000 +
        (t.perMin * ride.durationS) / 60;
      const fare = fareFor(t, ride);
      assert.equal(fare % 100, 0);
      assert.ok(Math.abs(fare - Math.max(t.minFare, metered)) <= 50.000001);
    }),
    { seed: 1, numRuns: 2000 }
  );
});

test('CO2 is kilometres times the rate', () => {
  assert.equal(co2For(0.18, 3900), 0.702);
});

test('pesos show centavos only when there are any', () => {
  assert.deepEqual([7400, 125_050, 0, -1500].map(pesos), [
    '$74',
    '$1,250.50',
    '$0',
    '-$15',
  ]);
});
