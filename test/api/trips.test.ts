import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusal } from '../support/assertions';
import { newDriver, newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();

const orderFor = async (her) => ({
  quoteId: (await her.quote()).id,
  paymentMethodId: her.defaultPaymentMethodId,
});

test('twenty requests at once with one quote make one trip', async () => {
  const ana = await newPassenger(server);
  const order = await orderFor(ana);
  const trips = await Promise.all(
    Array.from({ length: 20 }, () => ana.call('requestTrip', order))
  );
  assert.equal(new Set(trips.map(({ id }) => id)).size, 1);

  await server.advance(600);
  assert.equal((await ana.call('requestTrip', order)).id, trips[0].id);
  assert.equal((await ana.call('listTrips')).data.length, 1);
});

test('she has one live trip, even with several quotes at once', async () => {
  const ana = await newPassenger(server);
  const orders = await Promise.all([ana, ana, ana].map(orderFor));
  const outcomes = await Promise.all(
    orders.map((order) =>
      ana.call('requestTrip', order).then(
        ({ status }) => status,
        ({ code }) => code
      )
    )
  );
  assert.deepEqual(outcomes.sort(), [
    'searching',
    'trip_in_progress',
    'trip_in_progress',
  ]);
});

test("she can use neither another's quote nor another's method", async () => {
  const [ana, eva] = [await newPassenger(server), await newPassenger(server)];
  await refusal(eva.call('requestTrip', await orderFor(ana)), 'not_found');
  await refusal(
    eva.request({}, { paymentMethodId: ana.defaultPaymentMethodId }),
    'payment_method_unknown'
  );
});

test('a parcel needs its recipient', async () => {
  const ana = await newPassenger(server);
  const { body } = await refusal(
    ana.request({ code: 'parcel' }),
    'invalid_input'
  );
  assert.deepEqual(Object.keys(body.fields), [
    'parcelRecipientName',
    'parcelRecipientPhone',
  ]);
  const trip = await ana.request(
    { code: 'parcel' },
    { parcelRecipientName: 'Luz', parcelRecipientPhone: '(55) 1234-5678' }
  );
  assert.equal(trip.parcelRecipientPhone, '+525512345678');
});

test('a fee that she did not accept cancels nothing', async () => {
  const [ana, driver] = [await newPassenger(server), await newDriver(server)];
  const { id, tariff } = await ana.request();
  await driver.accept();
  await server.advance(121);

  const { body } = await refusal(
    ana.call('cancelTrip', { id, acceptedFee: 0 }),
    'fee_changed'
  );
  assert.equal(body.fee, tariff.baseFare);
  assert.equal((await ana.call('getTrip', { id })).status, 'driver_assigned');

  const trip = await ana.call('cancelTrip', { id, acceptedFee: 99_900 });
  assert.equal(trip.cancelFee, tariff.baseFare);
  assert.equal((await driver.call('getShift')).trip, null);
});

test('a ride that has started cannot be cancelled by either side', async () => {
  const [ana, driver] = [await newPassenger(server), await newDriver(server)];
  const { id } = await ana.request();
  await driver.driveTo('in_progress');
  await refusal(
    ana.call('cancelTrip', { id, acceptedFee: 0 }),
    'wrong_trip_status'
  );
  await refusal(driver.call('abandonTrip', { id }), 'wrong_trip_status');
});

test('only a completed trip is rated, and only for seven days', async () => {
  const [ana, driver] = [await newPassenger(server), await newDriver(server)];
  const { id } = await ana.request();
  await refusal(ana.call('rateTrip', { id, rating: 5 }), 'rating_closed');
  await driver.driveTo('completed');
  await server.advance(7 * 86_400 + 1);
  await refusal(ana.call('rateTrip', { id, rating: 5 }), 'rating_closed');
});

test('her trips come newest first, twenty to a page', async () => {
  const ana = await newPassenger(server);
  const made = [];
  while (made.length < 22) {
    const { id } = await ana.request();
    await ana.call('cancelTrip', { id, acceptedFee: 0 });
    made.unshift(id);
  }
  const first = await ana.call('listTrips');
  const second = await ana.call('listTrips', { cursor: first.next });
  assert.deepEqual([first.data.length, second.next], [20, null]);
  assert.deepEqual(
    [...first.data, ...second.data].map(({ id }) => id),
    made
  );
  assert.deepEqual((await ana.call('listTrips', { status: 'live' })).data, []);
});
