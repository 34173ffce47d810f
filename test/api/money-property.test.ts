import assert from 'node:assert/strict';
import { test } from 'node:test';
import { netPaid } from '@ohtli/api/services/payments/ledger';
import { Refused } from '@ohtli/contract';
import fc from 'fast-check';
import { eventually } from '../support/assertions';
import {
  answerAt,
  assertBooksAgree,
  employ,
  holdsOf,
  methodOfKind,
  newCard,
} from '../support/payments';
import { clearTheStreets, newDriver, newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { ctx, paypal } = server;

const life = fc.record({
  paysBy: fc.constantFrom(
    'approve',
    'approve',
    'approve',
    'approve',
    'challenge',
    'challenge',
    'bounce',
    'decline',
    'cash',
    'transfer',
    'corporate'
  ),
  taps: fc.integer({ min: 1, max: 2 }),
  tries: fc.integer({ min: 1, max: 3 }),
  ending: fc.constantFrom(
    'rides',
    'rides',
    'cancels late',
    'cancels at once',
    'waits'
  ),
  paysDebt: fc.boolean(),
});

// Passing faults come in bursts, so that some outlast the adapter's retries.
const burst = fc.oneof(
  { weight: 4, arbitrary: fc.constant([undefined, 1]) },
  {
    weight: 2,
    arbitrary: fc.tuple(
      fc.constantFrom('refuse', 'deny', 'pend', 'pend'),
      fc.constant(1)
    ),
  },
  {
    weight: 2,
    arbitrary: fc.tuple(
      fc.constantFrom(
        'error',
        'throttle',
        'expire_token',
        'lose_reply',
        'lose_reply'
      ),
      fc.integer({ min: 1, max: 8 })
    ),
  }
);

/** Taps, approves and tries again as she would. Gives the first success. */
async function persist({ taps, tries }, ask) {
  for (let tried = 0; tried < tries; tried++) {
    const answers = await Promise.allSettled(Array.from({ length: taps }, ask));
    for (const { reason } of answers.filter(({ reason }) => reason)) {
      assert.ok(reason instanceof Refused && reason.status !== 500, reason);
      if (reason.code === 'approval_required') await answerAt(reason.body.url);
    }
    const success = answers.find(({ status }) => status === 'fulfilled');
    if (success) return success.value;
  }
}

function methodFor(ana, paysBy) {
  if (paysBy === 'corporate') return employ(server, ana);
  const standing = paysBy === 'cash' || paysBy === 'transfer';
  return standing ? methodOfKind(ana, paysBy) : newCard(server, ana, paysBy);
}

async function begin(plan) {
  const ana = await newPassenger(server);
  const method = await methodFor(ana, plan.paysBy);
  const quote = await ana.quote({
    code: plan.ending === 'waits' ? 'van' : 'car',
  });
  const order = { quoteId: quote.id, paymentMethodId: method.id };
  const trip = await persist(plan, () => ana.call('requestTrip', order));
  if (trip && plan.ending === 'cancels at once')
    await ana.call('cancelTrip', { id: trip.id, acceptedFee: 0 });
  const prices = { rides: quote.fare, 'cancels late': quote.tariff.baseFare };
  return { ...plan, ana, trip, agreed: (trip && prices[plan.ending]) ?? 0 };
}

async function finish({ ana, trip: { id }, ending, agreed }, driver) {
  if (ending === 'cancels late')
    return ana.call('cancelTrip', { id, acceptedFee: agreed });
  for (const step of ['arriveAtPickup', 'startTrip', 'completeTrip'])
    await driver.call(step, { id });
}

async function payDebt({ ana, ...plan }) {
  const [due] = await ana.call('listDues');
  if (!plan.paysDebt || due?.state !== 'owed') return;
  const { id: paymentMethodId } = await newCard(server, ana);
  await persist(plan, () =>
    ana.call('payDue', { tripId: due.tripId, paymentMethodId })
  );
}

/** Lets the hours pass until the processor has answered for every hold. */
const settle = (verdict) =>
  eventually(async () => {
    await paypal.decidePending(verdict);
    await server.advance(3601);
    return (
      (await ctx.db.rows('select id from holds where review_at is not null'))
        .length === 0
    );
  });

async function assertPaidAsAgreed({ ana, trip, agreed }) {
  const charged = (await holdsOf(server, ana)).filter(
    ([, captured]) => captured
  );
  assert.equal((await ana.call('listTrips')).data.length, trip ? 1 : 0);
  if (charged.length > 0) assert.deepEqual(charged, [['captured', agreed]]);
  if (!trip) return;
  const { timeline, due } = await ana.call('getTripMoney', { id: trip.id });
  assert.equal(netPaid(timeline) + (due?.amount ?? 0), agreed);
}

test('whatever the processor does, she pays the fare, the fee that she accepted, or nothing', async () => {
  const property = fc.asyncProperty(
    fc.array(life, { minLength: 12, maxLength: 12 }),
    fc.infiniteStream(burst),
    fc.constantFrom('yes', 'yes', 'no'),
    async (plans, bursts, verdict) => {
      const coming = {};
      paypal.faults.choose = (call) => {
        if (!coming[call]?.length) {
          const [next, length] = bursts.next().value;
          coming[call] = Array(length).fill(next);
        }
        return coming[call].pop();
      };

      const lives = await Promise.all(plans.map(begin));
      const driven = lives.filter(({ agreed }) => agreed > 0);
      const drivers = new Map(
        await Promise.all(
          driven.map(async () => {
            const driver = await newDriver(server);
            return [(await driver.accept()).id, driver];
          })
        )
      );
      await server.advance(125);
      await Promise.all(
        driven.map((each) => finish(each, drivers.get(each.trip.id)))
      );
      await server.advance(3601);
      await paypal.decidePending(verdict);
      await Promise.all(lives.map(payDebt));

      paypal.faults.clear();
      await settle(verdict);
      await clearTheStreets(server);
      await assertBooksAgree(server);
      for (const each of lives) await assertPaidAsAgreed(each);
    }
  );
  // The runs share a server and race on it, so a failure would not shrink.
  await fc.assert(property, {
    seed: 3,
    unbiased: true,
    numRuns: 4,
    endOnFailure: true,
  });
});
