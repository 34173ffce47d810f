// The fit finds each hour's factor, whatever odd rides are among the rest.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fitHourlyFactors } from './traffic-factors';

const rides = (count, hour, factor) =>
  Array.from({ length: count }, () => ({
    hour,
    freeFlowS: 300,
    drivenS: 300 * factor,
  }));

test('busy hours get their own factor, and empty ones the day’s', () => {
  const factors = fitHourlyFactors([
    ...rides(2000, 3, 1.8),
    ...rides(2000, 18, 3.2),
  ]);
  assert.equal(factors.length, 24);
  assert.ok(Math.abs(factors[3] - 1.8) < 0.02);
  assert.ok(Math.abs(factors[18] - 3.2) < 0.02);
  assert.equal(factors[11], 2.4);
});

test('midnight learns from eleven at night', () => {
  const factors = fitHourlyFactors([...rides(500, 23, 2), ...rides(500, 9, 3)]);
  assert.ok(factors[0] < 2.05);
});

test('one slow ride barely moves its hour', () => {
  const factors = fitHourlyFactors([...rides(100, 9, 2.5), ...rides(1, 3, 4)]);
  assert.ok(factors[3] < 2.6);
});

test('a minority of wild rides changes nothing', () => {
  const wild = fc.oneof(
    fc.double({ min: 6, max: 500, noNaN: true }),
    fc.double({ min: 0, max: 1, noNaN: true })
  );
  fc.assert(
    fc.property(fc.array(wild, { maxLength: 40 }), (odd) => {
      const all = [
        ...rides(100, 8, 2.5),
        ...odd.flatMap((factor) => rides(1, 8, factor)),
      ];
      assert.deepEqual(fitHourlyFactors(all), Array(24).fill(2.5));
    }),
    { seed: 1 }
  );
});

test('a trip left running is ignored even when it is its hour’s only one', () => {
  const all = [...rides(100, 9, 2.5), ...rides(1, 3, 90)];
  assert.deepEqual(fitHourlyFactors(all), Array(24).fill(2.5));
});

test('no rides give no factors', () => {
  assert.equal(fitHourlyFactors([]), undefined);
});
