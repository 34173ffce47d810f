// Rides on every payment method over two servers, while everything fails.
// FAULT_RIDES sets how many, and FAULT_SEED what happens on each and when.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { WAITS } from '@ohtli/contract';
import fc from 'fast-check';
import pLimit from 'p-limit';
import { excuseSilence } from '../../dev/server/dev-clock';
import { assertBooksAgree } from '../support/payments';
import {
  allWorkDone,
  assertEachTripPaidOnce,
  assertNoDriverHadTwo,
  assertOnlyConnectionsFailed,
  assertRideKept,
} from './support/audit';
import { CONNECTION_NAME } from './support/cluster';
import { METHODS, openCity } from './support/city';

const RIDES = Number(process.env.FAULT_RIDES ?? 80);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const RIDES_A_ROUND = 40;
const AT_ONCE = 12;

const city = await openCity({ passengers: RIDES_A_ROUND, drivers: 24 });
const { db, cluster, outside, passengers } = city;
after(() => city.close());

const cutConnections = () =>
  db.rows(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [CONNECTION_NAME]
  );
const cutSockets = () => city.everyone.forEach((person) => person.cut());
const stallsOrFails = (round) => (round % 2 ? 'stalls' : 'fails');

/** Each strikes once a round, as one of its rides begins. */
const MISHAPS = [
  (round) => cluster.kill(round % 2),
  (round) => outside.smsLine.set(stallsOrFails(round)),
  (round) => outside.mailLine.set(stallsOrFails(round + 1)),
  ...Array(3).fill(cutConnections),
  ...Array(2).fill(cutSockets),
];

const usually = (usual, ...others) =>
  fc.constantFrom(...others.map(() => usual), ...others);
const listOf = (length, item) =>
  fc.array(item, { minLength: length, maxLength: length });

const anyRound = fc.record({
  plans: listOf(
    RIDES_A_ROUND,
    fc.record({
      method: fc.constantFrom(...Object.keys(METHODS)),
      driverCancellations: usually(0, 0, 1, 1, 2),
      story: usually(
        'she rides',
        'she asks only once',
        'she cancels at once',
        'she cancels on the driver',
        'she cancels late',
        'she presses Emergency',
        'no driver comes'
      ),
    })
  ),
  strikes: listOf(
    MISHAPS.length,
    fc.integer({ min: AT_ONCE, max: RIDES_A_ROUND - 1 })
  ),
  paypalFaults: listOf(
    300,
    fc.oneof(
      { weight: 3, arbitrary: fc.constant(undefined) },
      fc.constantFrom(
        'error',
        'throttle',
        'expire_token',
        'lose_reply',
        'stall',
        'stall_reply',
        'pend'
      )
    )
  ),
});

/** Searches give up, cancelling costs a fee, and unapproved payments lapse. */
async function letTimePass() {
  const seconds = WAITS.approval + 1;
  await excuseSilence(db, seconds);
  await cluster.advance(seconds);
}

async function liveThrough({ plans, strikes, paypalFaults }, round: number) {
  const mishaps = [];
  const inTurn = pLimit(AT_ONCE);
  outside.upsetPayPal(paypalFaults);

  await Promise.all(
    plans.map((plan, ride) =>
      inTurn(async () => {
        for (const [index, strike] of MISHAPS.entries())
          if (strikes[index] === ride) mishaps.push(strike(round));
        const address = `Calle ${round}, número ${ride}`;
        city.plans.set(address, { ...plan, quitters: new Set() });
        await passengers[ride].payDebts();
        await passengers[ride].begin({ ...plan, address });
      })
    )
  );
  await Promise.all(mishaps);
  await letTimePass();
  const trips = await Promise.all(
    plans.map((plan, ride) => passengers[ride].finish(plan))
  );

  outside.recover();
  await allWorkDone(city);
  return trips;
}

test(`${RIDES} rides under faults lose nothing (seed ${SEED})`, async (t) => {
  const rounds = fc.sample(fc.noBias(anyRound), {
    seed: SEED,
    numRuns: Math.ceil(RIDES / RIDES_A_ROUND),
  });
  for (const [number, round] of rounds.entries()) {
    const trips = await liveThrough(round, number);

    for (const [ride, trip] of trips.entries()) {
      if (trip)
        await assertRideKept(city, passengers[ride], trip, round.plans[ride]);
    }
    await assertNoDriverHadTwo(city);
    await assertEachTripPaidOnce(city);
    await assertBooksAgree({ ctx: city, paypal: outside.paypal });
    console.log(`Round ${number + 1} of ${rounds.length} lost nothing`);
  }

  const endings = await db.trips.count({ group: ['status'] });
  const holds = await outside.paypal.holds();
  t.diagnostic(
    endings.map(({ status, count }) => `${count} ${status}`).join(', ')
  );
  t.diagnostic(`${holds.length} holds, ${cluster.errors.length} errors logged`);
  assertOnlyConnectionsFailed(city);
  assert.equal(endings.length, 4, 'Trips ended in every way');
  assert.ok(cluster.errors.length > 0, 'The faults struck work under way');
});
