import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSeconds } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { refusal } from '../support/assertions';
import { newDriver, newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const ana = await newPassenger(server);

test('a quote allows for traffic', async () => {
  const { freeFlowS } = await server.ctx.map.roads.ride(
    SPOTS.roma,
    SPOTS.bellasArtes
  );
  assert.ok((await ana.quote()).durationS > freeFlowS * 1.5);
});

test('a type has an ETA only while one of its cars is free and near', async () => {
  await newDriver(server, { at: SPOTS.angel, code: 'van' });
  assert.ok((await ana.quote({ code: 'van' })).etaS > 60);
  assert.equal((await ana.quote({ code: 'car' })).etaS, null);
});

test('both ends must be in a city, and the refusal says which is not', async () => {
  for (const field of ['pickup', 'dropoff']) {
    const { body } = await refusal(
      ana.quote({ [field]: SPOTS.puebla }),
      'outside_service_area'
    );
    assert.deepEqual(body.fields, { [field]: 'Outside service area' });
  }
});

test('no street and no route are refused, never guessed', async () => {
  const hills = { lat: 19.26, lng: -99.29, address: 'El Ajusco' };
  await refusal(ana.quote({ dropoff: hills }), 'no_street_nearby');
  await refusal(ana.quote({ dropoff: SPOTS.guadalajara }), 'no_route');
  await refusal(ana.quote({ dropoff: SPOTS.roma }), 'same_place');
});

test('a time outside the booking window is refused', async () => {
  for (const aheadS of [-60, 10 * 60, 8 * 86_400]) {
    const scheduledFor = addSeconds(
      server.ctx.clock.now(),
      aheadS
    ).toISOString();
    await refusal(ana.quote({ scheduledFor }), 'outside_booking_window');
  }
});

test('an expired quote is renewed, and makes no trip', async () => {
  const her = await newPassenger(server);
  const order = {
    quoteId: (await her.quote()).id,
    paymentMethodId: her.defaultPaymentMethodId,
  };
  await server.advance(301);
  const { body } = await refusal(
    her.call('requestTrip', order),
    'quote_expired'
  );
  assert.deepEqual((await her.call('listTrips')).data, []);

  const trip = await her.call('requestTrip', {
    ...order,
    quoteId: body.quote.id,
  });
  assert.equal(trip.fare, body.quote.fare);
});

test('a later change of tariff alters neither the fare nor the fee', async () => {
  const quote = await ana.quote({ code: 'foreigner' });
  await server.ctx.db.vehicleTypes.update(
    { baseFare: 99_900 },
    { where: { id: quote.vehicleTypeId } }
  );
  await server.ctx.cities.load();
  const trip = await ana.call('requestTrip', {
    quoteId: quote.id,
    paymentMethodId: ana.defaultPaymentMethodId,
  });
  assert.deepEqual([trip.fare, trip.tariff], [quote.fare, quote.tariff]);
});
