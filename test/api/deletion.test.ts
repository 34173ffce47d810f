import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { tidyUp } from '@ohtli/api/jobs/tidying';
import { addSeconds, DAY_S, WAITS } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { refusal } from '../support/assertions';
import { tablesHolding } from '../support/database-search';
import { holdsOf, methodOfKind, newCard } from '../support/payments';
import {
  clientOf,
  latestCode,
  newDriver,
  newPassenger,
  newPhone,
} from '../support/people';
import { rideAt } from '../support/safety';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const anyone = clientOf(server);

async function codeFor(phone: string) {
  await server.advance(WAITS.codeResend);
  await anyone('requestCode', { phone });
  return latestCode(server, phone);
}

test('an active trip blocks deletion, and nothing is cancelled', async () => {
  const ana = await newPassenger(server);
  const scheduledFor = addSeconds(server.ctx.clock.now(), DAY_S).toISOString();
  const booking = await ana.request({ scheduledFor });
  const driver = await newDriver(server);
  const { id } = await ana.request();
  await refusal(ana.call('deleteAccount'), 'trip_active');
  await driver.driveTo('in_progress');
  await refusal(ana.call('deleteAccount'), 'trip_active');
  assert.equal(
    (await ana.call('getTrip', { id: booking.id })).status,
    'scheduled'
  );

  await driver.call('completeTrip', { id });
  await ana.call('deleteAccount');
  await refusal(ana.call('getProfile'), 'unauthorized');
});

test('her bookings are cancelled and their holds released', async () => {
  const ana = await newPassenger(server);
  const card = await newCard(server, ana);
  const scheduledFor = addSeconds(server.ctx.clock.now(), DAY_S).toISOString();
  const { id } = await ana.request(
    { scheduledFor },
    { paymentMethodId: card.id }
  );
  await ana.call('deleteAccount');
  await server.advance(0);
  const trip = await server.ctx.db.trips.findByPk(id);
  assert.equal(trip.status, 'cancelled_by_passenger');
  assert.deepEqual(await holdsOf(server, ana), [['released', 0]]);
});

test('the receipt is kept, and her links stop working', async () => {
  const { id, ana, driver, share, trip } = await rideAt(server, 'in_progress');
  const link = await share();
  await driver.call('completeTrip', { id });
  const { fare, distanceM, cityId, completedAt } = await trip();
  await ana.call('deleteAccount');

  await refusal(link.watch(), 'link_unavailable');
  const kept = await server.ctx.db.trips.findByPk(id);
  assert.deepEqual(
    [kept.fare, kept.distanceM, kept.cityId, kept.completedAt.toISOString()],
    [fare, distanceM, cityId, completedAt]
  );
  assert.deepEqual(kept.pickup, {
    lat: 19.4,
    lng: -99.2,
    address: 'Ciudad de México',
  });
  const ledger = 'select kind, amount from ledger_entries where trip_id = $1';
  assert.deepEqual(await server.ctx.db.rows(ledger, [id]), [
    { kind: 'collected_cash', amount: fare },
  ]);
});

test('a position that another server saves late is tidied away', async () => {
  const { id: tripId, ana } = await rideAt(server, 'completed');
  await ana.call('deleteAccount');
  const { db } = server.ctx;
  await db.rows('insert into trail_points values ($1, now(), $2, $3, 0)', [
    tripId,
    SPOTS.roma.lat,
    SPOTS.roma.lng,
  ]);
  await tidyUp(server.ctx);
  assert.deepEqual(
    await db.rows('select at from trail_points where trip_id = $1', [tripId]),
    []
  );
});

test('what she writes at the moment of deletion is erased or refused', async () => {
  const ana = await newPassenger(server);
  const words = randomUUID();
  const writes = () => [
    ana.call('createTicket', { topic: 'other', message: words }),
    ana.call('addContact', { name: words, phone: newPhone() }),
    ana.call('savePlace', { kind: 'other', name: words, point: SPOTS.roma }),
    ana.call('saveProfile', { name: words }),
  ];
  const [earlier, deletion, later] = [
    writes(),
    ana.call('deleteAccount'),
    writes(),
  ];
  await Promise.allSettled([...earlier, ...later]);
  await deletion;
  assert.deepEqual(await tablesHolding(server, [words]), {});
});

test('the same phone starts an empty account, which owes what hers did', async () => {
  const ana = await newPassenger(server);
  const { phone } = ana;
  const driver = await newDriver(server);
  const transfer = await methodOfKind(ana, 'transfer');
  const { fare } = await ana.request({}, { paymentMethodId: transfer.id });
  await driver.driveTo('completed');

  const code = await codeFor(phone);
  assert.deepEqual(await anyone('deleteAccountByCode', { phone, code }), {
    owed: fare,
  });

  await server.advance(WAITS.codeResend);
  const again = await newPassenger(server, { phone });
  assert.notEqual(again.id, ana.id);
  assert.deepEqual((await again.call('listTrips')).data, []);
  assert.equal((await again.call('getTripTotals')).trips, 0);
  assert.deepEqual(
    (await again.call('listDues')).map(({ amount }) => amount),
    [fare]
  );
});

test('deleting by code needs the code, and opens or ends nothing else', async () => {
  const ana = await newPassenger(server);
  const { phone } = ana;
  const code = await codeFor(phone);
  const wrong = code === '000000' ? '000001' : '000000';
  await refusal(
    anyone('deleteAccountByCode', { phone, code: wrong }),
    'code_wrong'
  );
  await ana.request();
  await refusal(anyone('deleteAccountByCode', { phone, code }), 'trip_active');
  assert.equal((await ana.call('getProfile')).phone, phone);

  const stranger = newPhone();
  const proof = { phone: stranger, code: await codeFor(stranger) };
  await refusal(anyone('deleteAccountByCode', proof), 'no_account');
  assert.equal(
    await server.ctx.db.users.count({ where: { phone: stranger } }),
    0
  );
});
