import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localDay } from '@ohtli/api/utils/zones';
import { decimalPesos } from '@ohtli/contract';
import { parse } from 'csv-parse/sync';
import { SPOTS } from '../../dev/demo/spots';
import { refusal } from '../support/assertions';
import {
  finishedRide,
  signedInOperator,
  statementOf,
} from '../support/operator';
import { methodOfKind, newCard, timelineUpTo } from '../support/payments';
import { newPassenger, newPhone } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const operator = await signedInOperator(server);

async function transferRide() {
  const { id, fare } = await finishedRide(
    server,
    await newPassenger(server),
    'transfer'
  );
  const { due, passengerPhone } = await operator('inspectTrip', { id });
  return { id, fare, passengerPhone, reference: due.transfer.reference };
}
const stateOf = async ({ id }) =>
  (await operator('inspectTrip', { id })).paymentStatus;

test('a statement pays what matches, leaves the rest for a person, and counts once', async () => {
  const [exact, short, lost] = [
    await transferRide(),
    await transferRide(),
    await transferRide(),
  ];
  const file = statementOf(server, [
    [exact.reference, exact.fare],
    [short.reference, 1000],
    ['5012027', lost.fare],
  ]);

  const verdicts = async () =>
    (await operator('previewStatement', { file })).deposits.map(
      ({ status }) => status
    );
  assert.deepEqual(await verdicts(), [
    'matched',
    'wrong_amount',
    'unknown_reference',
  ]);
  assert.equal(await stateOf(exact), 'awaiting_transfer');

  const twice = await Promise.all(
    [1, 2].map(() => operator('applyStatement', { file }))
  );
  assert.deepEqual(twice.map(({ matched }) => matched).sort(), [0, 1]);
  assert.deepEqual(await verdicts(), Array(3).fill('repeated'));
  assert.equal(await stateOf(exact), 'captured');

  for (const q of [short.reference, short.passengerPhone]) {
    assert.deepEqual(
      (await operator('findDues', { q })).data.map(({ id }) => id),
      [short.id]
    );
  }
  const older = await operator('findDues', {
    q: `$${decimalPesos(lost.fare)}`,
    cursor: lost.id,
  });
  assert.ok(!older.data.some(({ id }) => id === lost.id));

  const waiting = await operator('listWaitingDeposits');
  const idOf = (doubt) => waiting.find(({ status }) => status === doubt).id;
  await operator('assignDeposit', {
    id: idOf('unknown_reference'),
    tripId: lost.id,
  });
  await operator('dismissDeposit', { id: idOf('wrong_amount') });
  assert.deepEqual(await operator('listWaitingDeposits'), []);
  assert.deepEqual(
    [await stateOf(lost), await stateOf(short)],
    ['captured', 'awaiting_transfer']
  );

  await operator('waiveDue', { id: short.id });
  assert.equal(await stateOf(short), 'released');
  const [entry] = (await operator('listAuditTrail')).data;
  assert.deepEqual(
    [entry.action, entry.subjectId, entry.details],
    ['waiveDue', short.id, { amount: short.fare }]
  );
});

test('a refund that is sent twice is made once', async () => {
  const ana = await newPassenger(server);
  await newCard(server, ana);
  for (const [kind, entry] of [
    ['card', 'charged'],
    ['cash', 'collected_cash'],
  ]) {
    const { id, fare } = await finishedRide(server, ana, kind);
    await timelineUpTo(ana, id, entry);
    const refund = { id, paid: fare, amount: 2000 };
    await operator('refundPayment', refund);
    await timelineUpTo(ana, id, 'refunded');
    await refusal(operator('refundPayment', refund), 'trip_moved_on');
    assert.equal((await operator('inspectTrip', { id })).paid, fare - 2000);
  }
});

test('an employee is linked by phone, and to one company at a time', async () => {
  const ana = await newPassenger(server);
  const [{ id }, other] = [
    await operator('addCompany', { name: 'Nopal' }),
    await operator('addCompany', { name: 'Maguey' }),
  ];
  await refusal(
    operator('linkEmployee', { id, phone: newPhone() }),
    'phone_without_account'
  );
  await operator('linkEmployee', { id, phone: ana.phone.slice(3) });
  await refusal(
    operator('linkEmployee', { ...other, phone: ana.phone }),
    'employed_elsewhere'
  );
  await refusal(
    operator('unlinkEmployee', { ...other, userId: ana.id }),
    'not_found'
  );

  await operator('renameCompany', { id, name: 'Grupo Nopal' });
  assert.equal((await methodOfKind(ana, 'corporate')).label, 'Grupo Nopal');
  assert.equal(
    (await operator('findCompanies', { q: 'nopal' })).data[0].employees,
    1
  );
  assert.equal(
    (await operator('listEmployees', { id, q: 'torres' })).data[0].id,
    ana.id
  );

  await operator('unlinkEmployee', { id, userId: ana.id });
  assert.equal(await methodOfKind(ana, 'corporate'), undefined);
  assert.ok(
    !JSON.stringify(await operator('listAuditTrail')).includes(
      ana.phone.slice(3)
    )
  );
});

test("a company's month has its own trips, net of refunds, and no cell runs as a formula", async () => {
  const ana = await newPassenger(server, { name: '=HYPERLINK("x")' });
  const { id } = await operator('addCompany', { name: 'Ahuehuete' });
  await operator('linkEmployee', { id, phone: ana.phone });
  const trip = await finishedRide(server, ana, 'corporate', {
    pickup: { ...SPOTS.roma, address: '@Álvaro, "Obregón"' },
    dropoff: { ...SPOTS.zocalo, address: 'Zócalo;=1+1\n=2+2\t=3+3' },
  });
  await finishedRide(server, ana, 'cash');
  await operator('refundPayment', {
    id: trip.id,
    paid: trip.fare,
    amount: trip.fare - 5800,
  });
  await operator('unlinkEmployee', { id, userId: ana.id });

  const month = localDay('America/Mexico_City', new Date(trip.endedAt)).slice(
    0,
    7
  );
  const { csv } = await operator('exportCompanyTrips', { id, month });
  const [row, ...others] = parse(csv, { columns: true, bom: true });
  assert.deepEqual(
    [row.trip_id, row.total_mxn, row.iva_included_mxn, others],
    [trip.id, '58.00', '8.00', []]
  );
  assert.equal(row.pickup, `'@Álvaro, "Obregón"`);
  for (const cell of Object.values(row))
    assert.doesNotMatch(cell, /(^|[;\t\n])[=+@-]/);

  const empty = await operator('exportCompanyTrips', { id, month: '2020-01' });
  assert.equal(parse(empty.csv).length, 1);
});
