import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  openAlerts,
  resolveAlert,
} from '@ohtli/api/services/safety/alert-desk';
import { SPOTS } from '../../dev/demo/spots';
import { eventually, refusal } from '../support/assertions';
import { newPassenger } from '../support/people';
import {
  addContact,
  rideAt,
  textsTo,
  tokenIn,
  watcherOf,
} from '../support/safety';
import { openFeed } from '../support/socket';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { OPERATOR_PHONE, OPERATOR_EMAIL } = server.environment;

const resolve = (id: string) =>
  resolveAlert(server.ctx, id, { resolvedBy: 'Guardia', resolution: null });

async function operatorNotices(tripId: string) {
  const texts = await textsTo(server, OPERATOR_PHONE);
  const mails = server.mail.sentTo(OPERATOR_EMAIL).map(({ text }) => text);
  return [texts, mails].map(
    (all) => all.filter((text) => text.includes(tripId)).length
  );
}

test('Emergency reaches her contacts and the operator once, however often it is sent', async () => {
  const { id, ana, alerts } = await rideAt(server, 'in_progress');
  const mother = await addContact(ana);
  const alertId = randomUUID();
  await Promise.all(
    [1, 2, 3].map(() => ana.call('raiseEmergency', { id, alertId }))
  );
  await ana.call('raiseEmergency', { id, alertId: randomUUID() });

  const [text, ...more] = await textsTo(server, mother.phone);
  assert.deepEqual(more, []);
  assert.match(text, /EMERGENCY\. Ana .* Nissan Versa gris, plate A12-BCD/);
  assert.ok((await watcherOf(server, tokenIn(text))()).emergencyAt);
  assert.deepEqual(await operatorNotices(id), [1, 1]);

  await resolve(alertId);
  const trip = await ana.call('raiseEmergency', { id, alertId });
  assert.equal(trip.emergencyAt, null);
  assert.equal((await alerts()).length, 1);
});

test("the driver ends the trip but not the alert, and her phone's position goes on", async () => {
  const { id, ana, driver, share } = await rideAt(server, 'in_progress');
  const { token, watch } = await share();
  const { lat, lng } = SPOTS.zocalo;
  await ana.call('reportOwnPosition', { id, lat, lng });
  const alertId = randomUUID();
  await ana.call('raiseEmergency', { id, alertId });
  assert.equal((await watch()).passengerPosition, null);

  await driver.call('completeTrip', { id });
  const page = await openFeed(server, 'watcher', token);
  await page.heard('ready');
  await ana.call('reportOwnPosition', { id, lat, lng });
  await page.heard(
    'shared',
    ({ shared }) => shared.passengerPosition?.lat === lat
  );

  await server.advance(7200);
  const alert = (await openAlerts(server.ctx)).find(
    (each) => each.id === alertId
  );
  assert.equal(alert.passengerPosition.lng, lng);
  assert.equal(alert.passenger.phone, ana.phone);
  assert.deepEqual(await ana.call('listGuardedTrips'), [{ id }]);
  await resolve(alertId);
  assert.deepEqual(await ana.call('listGuardedTrips'), []);
});

test('once the alert is resolved, links no longer show where she is', async () => {
  const { id, ana, share } = await rideAt(server, 'in_progress');
  const { watch } = await share();
  const alertId = randomUUID();
  await ana.call('raiseEmergency', { id, alertId });
  await ana.call('reportOwnPosition', { id, lat: 19.4, lng: -99.1 });
  await resolve(alertId);
  const { passengerPosition, operatorAlerted } = await watch();
  assert.deepEqual([passengerPosition, operatorAlerted], [null, false]);
});

test('an alert that arrives hours late is still told, with no dead link', async () => {
  const { id, ana } = await rideAt(server, 'completed');
  const mother = await addContact(ana);
  await server.advance(3 * 3600);
  await ana.call('raiseEmergency', { id, alertId: randomUUID() });
  assert.match(
    (await textsTo(server, mother.phone))[0],
    /EMERGENCY.*A12-BCD\.$/
  );
  assert.deepEqual(await operatorNotices(id), [1, 1]);
});

test('after a long outage of the SMS gateway, an alert goes out at once', async (t) => {
  const { id, ana } = await rideAt(server, 'in_progress');
  await server.advance(0);
  const outage = t.mock.method(server.sms, 'send', () =>
    Promise.reject(new Error('The gateway is down'))
  );
  await ana.call('raiseEmergency', { id, alertId: randomUUID() });
  const waiting = `name = 'urgent' and state = 'retry'`;
  const until = (sql) =>
    eventually(async () => (await server.ctx.db.rows(sql))[0]);
  await until(
    `update pgboss.job set retry_count = 20, start_after = now()
     where ${waiting} returning id`
  );
  await until(
    `select id from pgboss.job where ${waiting} and retry_count > 20`
  );

  outage.mock.restore();
  await eventually(async () => (await operatorNotices(id))[0] === 1);
});

test('once she has called for help, she is not asked whether all is well', async () => {
  const { id, ana, driver, trip } = await rideAt(server, 'in_progress');
  await ana.call('raiseEmergency', { id, alertId: randomUUID() });
  for (let sent = 0; sent < 3; sent++) {
    await server.advance(1);
    await driver.moveTo(SPOTS.delValle);
  }
  assert.equal((await trip()).checkIn, null);
});

test('no one else can raise, answer or confirm on her trip', async () => {
  const { id } = await rideAt(server, 'in_progress');
  const { call } = await newPassenger(server);
  const input = { id, alertId: randomUUID(), lat: 19.4, lng: -99.1 };
  for (const name of [
    'raiseEmergency',
    'reportOwnPosition',
    'answerAllWell',
    'confirmSafeArrival',
  ])
    await refusal(call(name, input), 'not_found');
});

test('a watcher alerts the operator, within a limit, and learns what to tell 911', async () => {
  const { id, share, alerts } = await rideAt(server, 'in_progress');
  const { watch } = await share();
  await watch('alertOperator');
  assert.equal((await watch('alertOperator')).operatorAlerted, true);
  assert.deepEqual(await operatorNotices(id), [1, 1]);

  const { street, city } = await watch('getLastStreet');
  assert.match(street, /Orizaba|Obregón/);
  assert.equal(city, 'Ciudad de México');

  const resolveLatest = async () => resolve((await alerts()).at(-1).id);
  for (let again = 0; again < 2; again++) {
    await resolveLatest();
    await watch('alertOperator');
  }
  await resolveLatest();
  await refusal(watch('alertOperator'), 'too_often');
  assert.deepEqual(await operatorNotices(id), [3, 3]);
});

test('ten minutes of silence during a ride alert the operator', async () => {
  const { id, driver, alerts } = await rideAt(server, 'in_progress');
  await server.advance(601);
  assert.deepEqual(await alerts(), []);
  await server.ctx.db.rows(
    `update driver_positions set heard_at = heard_at - interval '601 seconds'
     where driver_id = $1`,
    [driver.id]
  );
  assert.deepEqual(await operatorNotices(id), [1, 1]);
  assert.equal((await alerts())[0].kind, 'driver_silent');
});
