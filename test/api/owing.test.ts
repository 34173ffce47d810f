import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lockUser } from '@ohtli/api/services/accounts/lock-user';
import { waiveDebt } from '@ohtli/api/services/payments/adjustments';
import { erasePayments } from '@ohtli/api/services/payments/erasure';
import { withLockedTrip } from '@ohtli/api/services/trips/locked-trip';
import { refusal } from '../support/assertions';
import {
  answerAt,
  assertBooksAgree,
  holdsOf,
  methodOfKind,
  newCard,
  refund,
  rideOn,
  timelineUpTo,
} from '../support/payments';
import { newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { ctx, paypal } = server;

const rideOnCard = async (ana, outcome) =>
  rideOn(server, ana, await newCard(server, ana, outcome));
const pay = (ana, trip, method) =>
  ana.call('payDue', { tripId: trip.id, paymentMethodId: method.id });
const statusOf = async (ana, { id }) =>
  (await ana.call('getTrip', { id })).paymentStatus;
const duesOf = async (ana) =>
  (await ana.call('listDues')).map(({ state, amount }) => [state, amount]);

test('a debt joins no other fare, and three block her until she pays one', async () => {
  const ana = await newPassenger(server);
  const trips = [];
  while (trips.length < 3) trips.push(await rideOnCard(ana, 'bounce'));
  const [{ fare }] = trips;
  assert.deepEqual(await duesOf(ana), Array(3).fill(['owed', fare]));
  assert.match(
    (await refusal(ana.request(), 'unpaid_trips')).message,
    /3 unpaid/
  );

  const card = await newCard(server, ana);
  await Promise.all([1, 2, 3].map(() => pay(ana, trips[0], card)));
  await server.advance(0);
  await pay(ana, trips[0], card);

  const charges = (await holdsOf(server, ana)).filter(
    ([, captured]) => captured
  );
  assert.deepEqual(charges, [['captured', fare]]);
  assert.equal(await statusOf(ana, trips[0]), 'captured');
  assert.equal((await ana.request()).fare, fare);
});

test('a debt stays owed until a payment really goes through', async () => {
  const ana = await newPassenger(server);
  const trip = await rideOnCard(ana, 'bounce');
  const eva = await newPassenger(server);
  await refusal(pay(eva, trip, await newCard(server, eva)), 'not_found');
  await refusal(
    pay(ana, trip, await methodOfKind(ana, 'cash')),
    'payment_method_unknown'
  );
  await refusal(
    pay(ana, trip, await newCard(server, ana, 'decline')),
    'payment_declined'
  );
  await pay(ana, trip, await newCard(server, ana, 'bounce'));
  await server.advance(0);
  assert.deepEqual(await duesOf(ana), [['owed', trip.fare]]);

  const card = await newCard(server, ana, 'challenge');
  await answerAt(
    (await refusal(pay(ana, trip, card), 'approval_required')).body.url
  );
  await pay(ana, trip, card);
  await server.advance(0);
  assert.deepEqual(await duesOf(ana), []);
});

test('a debt is waived once', async () => {
  const ana = await newPassenger(server);
  const trip = await rideOnCard(ana, 'bounce');
  const waive = () =>
    withLockedTrip(ctx, { id: trip.id }, (locked, tx) =>
      waiveDebt(ctx, locked, tx)
    );

  assert.equal(await waive(), trip.fare);
  await assert.rejects(waive(), { code: 'nothing_owed' });
  assert.deepEqual(await duesOf(ana), []);
  assert.equal(await statusOf(ana, trip), 'released');
});

test('refunds add up to what she paid, and no further', async () => {
  const ana = await newPassenger(server);
  const trip = await rideOnCard(ana, 'approve');
  paypal.faults.inject('refund', 'refuse');
  await refund(server, trip, 1000);
  paypal.faults.inject('refund', 'pend');
  await refund(server, trip, 1000);
  await assert.rejects(refund(server, trip, 1000), {
    code: 'refund_under_way',
  });
  await paypal.decidePending('yes');
  await server.advance(0);
  assert.equal(await statusOf(ana, trip), 'captured');

  await assert.rejects(refund(server, trip, trip.fare), {
    code: 'refund_too_large',
  });
  paypal.faults.inject('refund', 'lose_reply');
  await refund(server, trip);
  await assert.rejects(refund(server, trip), { code: 'nothing_to_refund' });

  assert.deepEqual((await timelineUpTo(ana, trip.id, 'refunded')).slice(2), [
    ['refund_failed', 1000],
    ['refunded', 1000],
    ['refunded', trip.fare - 1000],
  ]);
  assert.equal(await statusOf(ana, trip), 'refunded');
  await assertBooksAgree(server);
});

test('a refund of cash is entered at once', async () => {
  const ana = await newPassenger(server);
  const trip = await rideOn(server, ana, await methodOfKind(ana, 'cash'));
  assert.equal(await refund(server, trip), trip.fare);
  assert.equal(await statusOf(ana, trip), 'refunded');
});

test('erasing an account forgets its cards, and its debts follow its phone', async () => {
  const ana = await newPassenger(server);
  const owed = await rideOnCard(ana, 'bounce');
  paypal.faults.inject('capture', 'pend');
  const failsLater = await rideOnCard(ana, 'approve');
  const hers = { where: { userId: ana.id, kind: 'card' } };
  const cards = await ctx.db.paymentMethods.findAll(hers);

  await ctx.db.transaction(async (transaction) => {
    const user = await lockUser(ctx, ana.id, transaction);
    await erasePayments(ctx, user, transaction);
    await user.update(
      { phone: null, deletedAt: ctx.clock.now() },
      { transaction }
    );
  });
  await paypal.decidePending('no');
  await server.advance(60);

  for (const card of cards) {
    await assert.rejects(paypal.books.read('token', card.processorToken));
    await card.reload();
    assert.deepEqual([card.processorToken, card.last4], [null, null]);
  }
  assert.equal(
    (await ctx.db.trips.findByPk(owed.id)).paymentMethod.last4,
    null
  );

  const again = await newPassenger(server, { phone: ana.phone });
  assert.deepEqual(await duesOf(again), [
    ['owed', owed.fare],
    ['owed', failsLater.fare],
  ]);
  for (const trip of [owed, failsLater])
    await pay(again, trip, await newCard(server, again));
  await server.advance(0);
  assert.deepEqual(await duesOf(again), []);
  const hashes =
    'select phone_hash from dues union select phone_hash from holds';
  assert.deepEqual(await ctx.db.rows(hashes), [{ phone_hash: null }]);
});
