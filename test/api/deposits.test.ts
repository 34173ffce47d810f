import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assignDeposit,
  dismissDeposit,
  waitingDeposits,
} from '@ohtli/api/services/payments/deposits';
import {
  applyStatement,
  previewStatement,
} from '@ohtli/api/services/payments/reconciliation';
import { addSeconds, DAY_S } from '@ohtli/contract';
import { refusal } from '../support/assertions';
import {
  methodOfKind,
  newCard,
  refund,
  rideOn,
  timelineUpTo,
} from '../support/payments';
import { newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { ctx } = server;

const inTransaction = (service, what) =>
  ctx.db.transaction((tx) => service(ctx, what, tx));
const statusesOf = ({ deposits }) => deposits.map(({ status }) => status);

async function transferRide() {
  const ana = await newPassenger(server);
  const trip = await rideOn(server, ana, await methodOfKind(ana, 'transfer'));
  const { id, endedAt, utcOffsetMin, fare } = trip;
  const due = async () => (await ana.call('getTripMoney', { id })).due;
  const day = (after) =>
    addSeconds(endedAt, utcOffsetMin * 60 + after * DAY_S)
      .toISOString()
      .slice(0, 10);
  const { reference } = (await due()).transfer;
  return {
    ana,
    trip,
    due,
    day,
    deposit: { date: day(0), reference, amount: fare },
    apply: (deposits, reaches = day(0)) =>
      inTransaction(applyStatement, { deposits, reaches }),
  };
}

test('a deposit pays its trip once, however often it is reported', async () => {
  const { ana, trip, due, deposit, apply } = await transferRide();
  const preview = await previewStatement(ctx, {
    deposits: [deposit],
    reaches: deposit.date,
  });
  assert.deepEqual(preview.deposits, [
    { ...deposit, description: '', status: 'matched', tripId: trip.id },
  ]);
  assert.equal((await due()).state, 'expected');

  const reports = await Promise.all(
    ['SPEI', 'SPEI RECIBIDO', ''].map((description) =>
      apply([{ ...deposit, description }])
    )
  );

  assert.deepEqual(reports.flatMap(statusesOf).sort(), [
    'matched',
    'repeated',
    'repeated',
  ]);
  assert.deepEqual(await timelineUpTo(ana, trip.id, 'deposited'), [
    ['deposited', trip.fare],
  ]);
  assert.equal(
    (await ana.call('getTrip', { id: trip.id })).paymentStatus,
    'captured'
  );
  assert.equal(await due(), null);
});

test('what does not match waits for a person, who assigns or dismisses it', async () => {
  const [short, twice] = [await transferRide(), await transferRide()];
  const { trip, deposit } = short;
  const report = await short.apply([
    { ...deposit, amount: trip.fare - 1000 },
    { ...deposit, reference: null, amount: 1500 },
    twice.deposit,
    twice.deposit,
  ]);
  assert.deepEqual(statusesOf(report), [
    'wrong_amount',
    'unknown_reference',
    'matched',
    'already_paid',
  ]);
  assert.equal((await short.due()).amount, trip.fare);

  const waiting = Object.fromEntries(
    (await waitingDeposits(ctx)).map(({ status, id }) => [status, id])
  );
  const assign = (id) => inTransaction(assignDeposit, { id, tripId: trip.id });
  await assign(waiting.wrong_amount);
  await assert.rejects(assign(waiting.wrong_amount), {
    code: 'deposit_resolved',
  });
  assert.equal((await short.due()).amount, 1000);
  await assign(waiting.unknown_reference);
  await assert.rejects(assign(waiting.already_paid), { code: 'nothing_owed' });
  await inTransaction(dismissDeposit, waiting.already_paid);

  assert.deepEqual(await waitingDeposits(ctx), []);
  assert.equal(await refund(server, trip), trip.fare + 500);
});

test('a transfer is unpaid only once a statement two days on lacks it', async () => {
  const { ana, trip, due, day, deposit, apply } = await transferRide();
  const byCard = {
    tripId: trip.id,
    paymentMethodId: (await newCard(server, ana)).id,
  };
  await apply([], day(400));
  await server.advance(30 * DAY_S);
  await apply([], day(1));
  assert.equal((await due()).state, 'expected');
  await refusal(ana.call('payDue', byCard), 'nothing_owed');

  assert.ok((await apply([], day(2))).lateTripIds.includes(trip.id));
  assert.equal((await due()).state, 'owed');

  await apply([{ ...deposit, date: day(3) }], day(3));
  assert.deepEqual(await timelineUpTo(ana, trip.id, 'deposited'), [
    ['owed', trip.fare],
    ['deposited', trip.fare],
  ]);
});
