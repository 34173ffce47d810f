import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { METRES_PER_DEGREE } from './geo';
import { RideWatch } from './ride-watch';

const seen = (second: number, northM: number) => ({
  lat: 19.4 + northM / METRES_PER_DEGREE,
  lng: -99.1,
  at: new Date(second * 1000),
});

/** What is noticed, and when, of one `[northM, offRouteM]` every ten seconds. */
function noticed(steps: number[][], watch = new RideWatch()) {
  return steps.flatMap(([northM, offM], index) => {
    const reason = watch.see(seen(index * 10, northM), offM);
    return reason ? `${reason} at ${index * 10}` : [];
  });
}

const driving = (offsets: number[]) =>
  offsets.map((offM, index) => [index * 100, offM]);

test('stray positions, never three in a row, set off nothing', () => {
  const strays = fc.array(fc.integer({ min: 500, max: 50_000 }), {
    maxLength: 2,
  });
  const stretch = fc.tuple(strays, fc.nat(499)).map((parts) => parts.flat());
  fc.assert(
    fc.property(fc.array(stretch), (stretches) =>
      assert.deepEqual(noticed(driving(stretches.flat())), [])
    ),
    { seed: 4 }
  );
});

test('a detour is noticed once, and again only after the car has come back', () => {
  const [far, edge, back] = [500, 480, 0].map((offM) => [offM, offM, offM]);
  assert.deepEqual(noticed(driving([far, edge, far, back, far].flat())), [
    'off_route at 20',
    'off_route at 140',
  ]);
});

test('a stop is noticed once at eight minutes, through jitter and a stray position', () => {
  const jitter = fc.array(fc.nat(50), { minLength: 100, maxLength: 100 });
  fc.assert(
    fc.property(jitter, fc.integer({ min: 1, max: 47 }), (wander, strayAt) => {
      const steps = wander
        .map((northM) => [northM, 0])
        .with(strayAt, [9000, 9000]);
      assert.deepEqual(noticed(steps), ['standstill at 480']);
    }),
    { seed: 4 }
  );
});

test('crawling through traffic is not a stop', () => {
  const crawl = Array.from({ length: 360 }, (_, index) => [index * 3, 0]);
  assert.deepEqual(noticed(crawl), []);
});

test('earlier positions count towards a stop', () => {
  const watch = new RideWatch([seen(-470, 0)]);
  assert.deepEqual(
    noticed(
      [
        [0, 0],
        [0, 0],
      ],
      watch
    ),
    ['standstill at 10']
  );
});
