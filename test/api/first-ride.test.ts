import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/assertions';
import { newPassenger } from '../support/people';
import { openFeed } from '../support/socket';
import { serverForFile } from '../support/suite';

const server = await serverForFile();

test('the simulated fleet drives a whole ride, and she follows it live', async () => {
  await server.fleet.command({ mode: 'hold' });
  const ana = await newPassenger(server);
  const [place] = await ana.call('searchPlaces', { q: 'bellas art' });
  const { id, fare } = await ana.request({
    dropoff: { ...place, address: place.name },
  });

  const feed = await openFeed(server, 'passenger', ana.token);
  feed.send({ type: 'subscribe', tripId: id });
  await feed.heard('trip', ({ trip }) => trip.status === 'driver_assigned');
  await server.fleet.command({ mode: 'drive', speed: 300 });
  const { trip } = await feed.heard(
    'trip',
    ({ trip }) => trip.status === 'completed'
  );

  assert.equal(trip.fare, fare);
  assert.equal(trip.paymentStatus, 'collected_cash');
  assert.ok(feed.events.filter(({ type }) => type === 'position').length > 3);
  assert.equal((await ana.call('rateTrip', { id, rating: 5 })).rating, 5);
  await eventually(
    async () =>
      (await server.ctx.db.rows('select at from trail_points')).length > 3
  );
});
