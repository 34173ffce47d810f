import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  metresBetween,
  METRES_PER_DEGREE,
  secondsBetween,
} from '@ohtli/contract';
import fc from 'fast-check';
import { KEEP_EVERY_M, KEEP_EVERY_S, SightingLog } from './sighting-log';

function seen(second: number, northM = 0, tripId = 'trip') {
  const at = new Date(second * 1000);
  const lat = 19.4 + northM / METRES_PER_DEGREE;
  return {
    driverId: 'car',
    tripId,
    lat,
    lng: -99.16,
    heading: 0,
    at,
    heardAt: at,
  };
}

function openLog() {
  const saved = [];
  return {
    saved,
    log: new SightingLog(async (batch) => void saved.push(...batch)),
  };
}

test('a slow car is saved every five seconds, and at once on a new trip', async () => {
  const { saved, log } = openLog();
  for (let second = 0; second <= 12; second++) {
    log.note(seen(second, second, second < 12 ? 'trip' : 'next'));
    await log.saveDue(seen(second).at);
  }
  assert.deepEqual(
    saved.map(({ at }) => at / 1000),
    [0, 5, 10, 12]
  );
});

test('what is saved is never far or long behind, and ends with the last word', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(70), { minLength: 1, maxLength: 40 }),
      async (moves) => {
        const { saved, log } = openLog();
        let [northM, latest] = [0, seen(0)];
        for (const [second, metres] of moves.entries()) {
          latest = seen(second, (northM += metres));
          log.note(latest);
          await log.saveDue(latest.at);
          assert.ok(metresBetween(saved.at(-1), latest) < KEEP_EVERY_M);
          assert.ok(secondsBetween(saved.at(-1).at, latest.at) < KEEP_EVERY_S);
        }
        await log.saveDue(seen(moves.length + KEEP_EVERY_S).at);
        assert.equal(saved.at(-1), latest);
      }
    ),
    { seed: 1 }
  ));

test('a batch that could not be saved goes with the next', async (t) => {
  const write = t.mock.fn(async (_batch) => {});
  write.mock.mockImplementationOnce(() => Promise.reject(new Error('down')));
  const log = new SightingLog(write);
  log.note(seen(0));
  await assert.rejects(log.saveAll());
  log.note(seen(1));
  await log.saveAll();
  assert.deepEqual(write.mock.calls[1].arguments, [[seen(0), seen(1)]]);
});
