import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSeconds, RoutePath } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { newDriver, newPassenger } from '../support/people';
import { openFeed } from '../support/socket';
import { serverForFile } from '../support/suite';

const server = await serverForFile();

async function carOnItsWay() {
  const [ana, driver] = [
    await newPassenger(server),
    await newDriver(server, { at: SPOTS.angel }),
  ];
  await ana.request();
  const { id, leg } = await driver.accept();
  const feed = await openFeed(server, 'passenger', ana.token);
  feed.send({ type: 'subscribe', tripId: id });
  await feed.heard('trip');
  const positions = () => feed.events.flatMap(({ position }) => position ?? []);
  return {
    id,
    ana,
    driver,
    feed,
    leg,
    positions,
    path: new RoutePath(leg.polyline),
  };
}

test('the distance and ETA follow the car along its route', async () => {
  const { driver, feed, leg, path } = await carOnItsWay();
  await driver.moveTo(path.at(path.lengthM / 2));
  const { position } = await feed.heard('position');
  assert.ok(Math.abs(position.distanceM - leg.distanceM / 2) < 5);
  assert.ok(Math.abs(position.etaS - leg.durationS / 2) < 5);
});

test('positions that are old, repeated or off the map are dropped', async () => {
  const { driver, feed, path, positions } = await carOnItsWay();
  await server.advance(100);
  const ago = (seconds) =>
    addSeconds(server.ctx.clock.now(), -seconds).toISOString();
  const report = (heading, more) =>
    driver.moveTo({ ...path.at(50), heading, ...more });

  const at = ago(2);
  await report(1, { at: ago(60) });
  await report(2, { at });
  await report(3, { at });
  await report(4, SPOTS.puebla);
  await report(5);
  await feed.heard('position', ({ position }) => position.heading === 5);
  assert.deepEqual(
    positions().map(({ heading }) => heading),
    [2, 5]
  );
});

test('a car that takes another street gets a new route', async () => {
  const { driver, feed, leg } = await carOnItsWay();
  await driver.moveTo(SPOTS.zocalo);
  const { trip } = await feed.heard(
    'trip',
    ({ trip }) => trip.leg.polyline !== leg.polyline
  );
  assert.ok(trip.position.distanceM > leg.distanceM);
});

test('she sees no more of the car once the trip has ended', async () => {
  const { id, ana, driver, feed, positions } = await carOnItsWay();
  await ana.call('cancelTrip', { id, acceptedFee: 0 });
  await driver.moveTo(SPOTS.zocalo);
  feed.send({ type: 'ping' });
  await feed.heard('pong');
  assert.deepEqual(positions(), []);
  assert.equal((await ana.call('getTrip', { id })).position, null);
});
