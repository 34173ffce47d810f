import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFollowed } from '@ohtli/api/database/queries/followers';
import { SPOTS } from '../../dev/demo/spots';
import { eventually, refusal } from '../support/assertions';
import { rideAt, textsTo } from '../support/safety';
import { openFeed } from '../support/socket';
import { serverForFile } from '../support/suite';

const server = await serverForFile();

async function report(driver, ...spots) {
  for (const spot of spots) {
    await server.advance(1);
    await driver.moveTo(spot);
  }
}

async function follow({ id, ana }) {
  const feed = await openFeed(server, 'passenger', ana.token);
  feed.send({ type: 'subscribe', tripId: id });
  await eventually(() => isFollowed(server.ctx.db, id));
  return feed;
}

const textsLike = async ({ ana }, pattern) =>
  (await textsTo(server, ana.phone)).filter((text) => pattern.test(text))
    .length;

const { roma: onRoute, delValle: farOff } = SPOTS;

test('a detour is noticed although the leg follows it, and a stray position is not', async () => {
  const ride = await rideAt(server, 'in_progress');
  const { id, ana, driver, trip, alerts } = ride;
  await report(driver, onRoute, farOff, onRoute, farOff, onRoute);
  assert.equal((await trip()).checkIn, null);
  await eventually(async () => {
    const { leg, polyline } = await trip();
    return leg.polyline !== polyline;
  });

  await report(driver, farOff, farOff, farOff);
  assert.equal((await trip()).checkIn, 'off_route');
  assert.equal(await textsLike(ride, /left its route/), 1);

  await ana.call('answerAllWell', { id });
  await report(driver, farOff, farOff, farOff);
  await server.advance(200);
  assert.equal((await trip()).checkIn, null);
  assert.deepEqual(await alerts(), []);
});

test('a stop is timed across a restart', async () => {
  const { driver, trip } = await rideAt(server, 'in_progress');
  await report(driver, onRoute);
  await server.advance(6 * 60);
  await server.restart();
  await report(driver, onRoute);
  assert.equal((await trip()).checkIn, null);
  await server.advance(2 * 60);
  await report(driver, onRoute);
  assert.equal((await trip()).checkIn, 'standstill');
});

test('waiting for her at the pickup is no part of a stop', async () => {
  const { id, driver, trip } = await rideAt(server, 'driver_arrived');
  await report(driver, onRoute);
  await server.advance(9 * 60);
  await driver.call('startTrip', { id });
  await report(driver, onRoute, onRoute);
  assert.equal((await trip()).checkIn, null);
});

test('three minutes unanswered alert the operator, even if the driver ends the ride', async () => {
  const { id, driver, share, alerts } = await rideAt(server, 'in_progress');
  await report(driver, farOff, farOff, farOff);
  await driver.call('completeTrip', { id });
  await server.advance(120);
  await (await share()).watch('askIfAllIsWell');
  assert.deepEqual(await alerts(), []);
  await server.advance(60);
  assert.deepEqual(
    (await alerts()).map(({ kind }) => kind),
    ['check_in_unanswered']
  );
});

test("watching a ride's positions costs no query", async (t) => {
  const { id, driver } = await rideAt(server, 'in_progress');
  await report(driver, onRoute);
  await server.advance(1);
  const rows = t.mock.method(server.ctx.db, 'rows');
  const reads = t.mock.method(server.ctx.db.trips, 'findOne');
  for (let sent = 0; sent < 20; sent++) await driver.moveTo(onRoute);
  const about = ({ arguments: [options, values] }) =>
    options.where?.id === id ||
    values?.includes(id) ||
    values?.includes(driver.id);
  assert.deepEqual([...rows.mock.calls, ...reads.mock.calls].filter(about), []);
});

test('a watcher asks, she answers with one tap, and asking is limited', async () => {
  const { id, ana, share, alerts } = await rideAt(server, 'in_progress');
  const [{ watch }, other] = [await share(), await share()];
  assert.ok((await watch('askIfAllIsWell')).checkInAt);
  await refusal(other.watch('askIfAllIsWell'), 'asked_too_soon');

  await ana.call('answerAllWell', { id });
  const answered = await watch();
  assert.equal(answered.checkInAt, null);
  assert.ok(answered.allWellAt);

  for (let asked = 1; asked < 5; asked++) {
    await server.advance(200);
    await watch('askIfAllIsWell');
  }
  await server.advance(200);
  await refusal(watch('askIfAllIsWell'), 'too_often');
  assert.deepEqual(await alerts(), []);
});

test("the driver's arrival and a question go by SMS only when she has no socket", async () => {
  const ride = await rideAt(server, 'driver_assigned');
  const { id, driver, share } = ride;
  const { watch } = await share();
  const feed = await follow(ride);
  await driver.call('arriveAtPickup', { id });
  await watch('askIfAllIsWell');
  await feed.heard('trip', ({ trip }) => trip.checkIn === 'watcher');
  assert.equal(await textsLike(ride, /./), 0);

  // She may never have seen the question, so it is texted, but only once.
  feed.socket.close();
  await eventually(() => textsLike(ride, /Is everything OK/));
  (await follow(ride)).socket.close();
  await eventually(async () => !(await isFollowed(server.ctx.db, id)));
  assert.equal(await textsLike(ride, /Is everything OK/), 1);
  await server.advance(120);
  await watch('askIfAllIsWell');
  assert.equal(await textsLike(ride, /Is everything OK/), 2);

  const unfollowed = await rideAt(server, 'driver_arrived');
  assert.equal(await textsLike(unfollowed, /Rocío has arrived.*A12-BCD/), 1);
});

test("the driver's arrival is texted once if her socket turns out to be dead", async () => {
  const ride = await rideAt(server, 'driver_assigned');
  const { id, driver } = ride;
  async function textsAfter(ending: 'close' | 'terminate', feed) {
    feed.socket[ending]();
    await eventually(async () => !(await isFollowed(server.ctx.db, id)));
    return textsLike(ride, /has arrived/);
  }

  const feed = await follow(ride);
  await driver.call('arriveAtPickup', { id });
  assert.equal(await textsLike(ride, /has arrived/), 0);
  assert.equal(await textsAfter('close', feed), 0);
  assert.equal(await textsAfter('terminate', await follow(ride)), 1);
  assert.equal(await textsAfter('terminate', await follow(ride)), 1);
});

test("the driver's end and her own word are separate facts", async () => {
  const ride = await rideAt(server, 'in_progress');
  const { id, ana, driver, share } = ride;
  const { token, watch } = await share();
  const page = await openFeed(server, 'watcher', token);
  await driver.call('completeTrip', { id });
  await server.advance(240);
  const ended = await watch();
  assert.deepEqual(
    [ended.arrivedSafelyAt, ended.arrivalOverdue],
    [null, false]
  );
  assert.equal(await textsLike(ride, /waiting to hear/), 0);

  await server.advance(60);
  await page.heard('shared', ({ shared }) => shared.arrivalOverdue);
  await server.advance(600);
  assert.equal(await textsLike(ride, /waiting to hear/), 1);

  await ana.call('confirmSafeArrival', { id });
  await page.heard(
    'shared',
    ({ shared }) => shared.arrivedSafelyAt && !shared.arrivalOverdue
  );
});

test('she is not reminded if she confirmed, or if no one holds a link', async () => {
  const confirmed = await rideAt(server, 'completed');
  await confirmed.share();
  await confirmed.ana.call('confirmSafeArrival', { id: confirmed.id });
  const unshared = await rideAt(server, 'completed');
  await unshared.share({ standby: true });
  const revoked = await rideAt(server, 'completed');
  await revoked.ana.call('revokeShareLink', { id: (await revoked.share()).id });

  await server.advance(600);
  for (const ride of [confirmed, unshared, revoked])
    assert.equal(await textsLike(ride, /waiting to hear/), 0);
});

test('she cannot have arrived before she boards', async () => {
  const { id, ana } = await rideAt(server, 'driver_arrived');
  await refusal(ana.call('confirmSafeArrival', { id }), 'wrong_trip_status');
});
