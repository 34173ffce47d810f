import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { newToken } from '@ohtli/api/utils/secrets';
import { addSeconds, RoutePath, SOCKET_REJECTED } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { startDevServer } from '../../dev/server/dev-server';
import { freePort } from '../../dev/server/free-port';
import { eventually, refusal } from '../support/assertions';
import {
  clearTheStreets,
  clientOf,
  latestCode,
  newDriver,
  newPassenger,
  newPhone,
} from '../support/people';
import { startTestServer } from '../support/server';
import { openFeed } from '../support/socket';

const first = await startTestServer();
const another = async () =>
  startDevServer(
    { ...first.environment, PORT: String(await freePort()) },
    { sms: first.sms }
  );
const [second, third] = [await another(), await another()];
const servers = [first, second, third];

afterEach(() => clearTheStreets(first));
after(async () => {
  await Promise.all([second.close(), third.close()]);
  await first.stop();
});

/** Every server finds what fell due at the same moment. */
async function advanceAll(seconds) {
  for (const { ctx } of servers) ctx.clock.aheadS += seconds;
  await Promise.all(servers.map((server) => server.advance(0)));
}

test('a ride with the driver, the passenger and the watcher on different servers', async () => {
  const driver = await newDriver(first, { at: SPOTS.angel });
  const car = await openFeed(first, 'driver', driver.token);
  const ana = await newPassenger(second);
  const { id, polyline } = await ana.request();
  const app = await openFeed(second, 'passenger', ana.token);
  app.send({ type: 'subscribe', tripId: id });
  await app.heard('trip');

  const { shift } = await car.heard('shift', ({ shift }) => shift.offer);
  await driver.call('acceptOffer', shift.offer);
  const token = newToken();
  const link = await ana.call('createShareLink', { id, token });
  const page = await openFeed(third, 'watcher', token);
  async function bothSee(status) {
    await app.heard('trip', ({ trip }) => trip.status === status);
    await page.heard('shared', ({ shared }) => shared.status === status);
  }
  await bothSee('driver_assigned');

  await driver.call('arriveAtPickup', { id });
  await driver.call('startTrip', { id });
  await bothSee('in_progress');
  const pose = new RoutePath(polyline).at(500);
  car.send({ type: 'position', ...pose });
  for (const feed of [app, page])
    await feed.heard('position', ({ position }) => position.lat === pose.lat);

  await driver.call('completeTrip', { id });
  await bothSee('completed');
  await ana.call('revokeShareLink', link);
  assert.equal(await page.closed, SOCKET_REJECTED);
});

test('deadlines and their jobs fire once', async () => {
  const ana = await newPassenger(first);
  const scheduledFor = addSeconds(first.ctx.clock.now(), 3600).toISOString();
  const bookings = [];
  while (bookings.length < 8)
    bookings.push(await ana.request({ scheduledFor }));

  await advanceAll(45 * 60);
  await advanceAll(181);
  await eventually(
    async () =>
      (await first.ctx.db.rows('select id from pgboss.job')).length === 0
  );

  for (const { id } of bookings) {
    const events = await first.ctx.db.tripEvents.findAll({
      where: { tripId: id },
      order: ['version'],
    });
    assert.deepEqual(
      events.map(({ status }) => status),
      ['scheduled', 'searching', 'no_driver']
    );
  }
  const texts = first.sms
    .sentTo(ana.phone)
    .filter(({ text }) => /no driver/.test(text));
  assert.equal(texts.length, bookings.length);
});

test('of codes asked for on every server at once, one is sent', async () => {
  const phone = newPhone();
  const outcomes = await Promise.allSettled(
    servers.map((server) => clientOf(server)('requestCode', { phone }))
  );
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.code ?? []),
    ['code_too_soon', 'code_too_soon']
  );
  assert.equal(first.sms.sentTo(phone).length, 1);
});

test('five codes an hour and five tries at a code are counted over all servers', async () => {
  const phone = newPhone();
  const inTurn = [first, second, third, first, second].map((server) =>
    clientOf(server)
  );
  for (const call of inTurn) {
    await call('requestCode', { phone });
    await advanceAll(31);
  }
  await refusal(clientOf(third)('requestCode', { phone }), 'too_many_codes');

  const code = latestCode(first, phone);
  const wrong = code === '000000' ? '111111' : '000000';
  for (const call of inTurn)
    await assert.rejects(call('verifyCode', { phone, code: wrong }));
  await refusal(clientOf(third)('verifyCode', { phone, code }), 'code_expired');
});

test('signing out on one server ends the token on the others at once', async () => {
  const ana = await newPassenger(first);
  const elsewhere = clientOf(second, ana.token);
  await elsewhere('getProfile');
  const feed = await openFeed(third, 'passenger', ana.token);
  await feed.heard('ready');

  await ana.call('signOut');
  await refusal(elsewhere('getProfile'), 'unauthorized');
  assert.equal(await feed.closed, SOCKET_REJECTED);
});
