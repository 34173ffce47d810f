import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFollowed } from '@ohtli/api/database/queries/followers';
import { SPOTS } from '../../dev/demo/spots';
import { eventually, refusal } from '../support/assertions';
import { clientOf, newDriver, newPassenger } from '../support/people';
import { openFeed } from '../support/socket';
import { serverForFile } from '../support/suite';

const server = await serverForFile();

test('callers who come at the same moment are each told their own profile', async () => {
  const crowd = await Promise.all(
    Array.from({ length: 12 }, () => newPassenger(server))
  );
  await Promise.all(
    [...crowd, ...crowd].flatMap(({ id, call }) => [
      call('getProfile').then((profile) => assert.equal(profile.id, id)),
      refusal(clientOf(server, id)('getProfile'), 'unauthorized'),
    ])
  );
});

test('while quotes fill their queue, one more is refused and dispatch goes on', async () => {
  const [ana, driver] = [await newPassenger(server), await newDriver(server)];
  const quote = await ana.quote();
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  const flood = Promise.allSettled(
    Array.from({ length: 300 }, () =>
      server.ctx.map.roads.whenSpare(() => slow)
    )
  );

  try {
    const surplus = await fetch(`${server.url}/api/v1/quotes`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ana.token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ pickup: SPOTS.roma, dropoff: SPOTS.zocalo }),
    });
    assert.equal(surplus.status, 503);
    assert.equal(surplus.headers.get('retry-after'), '1');

    const { id } = await ana.call('requestTrip', {
      quoteId: quote.id,
      paymentMethodId: ana.defaultPaymentMethodId,
    });
    assert.equal((await driver.accept()).id, id);
  } finally {
    finish();
  }
  await flood;
  assert.equal((await ana.quote()).distanceM, quote.distanceM);
});

test('a socket that stops reading is dropped', async () => {
  const [ana, driver] = [await newPassenger(server), await newDriver(server)];
  const { id } = await ana.request();
  await driver.accept();
  const feed = await openFeed(server, 'passenger', ana.token);
  feed.send({ type: 'subscribe', tripId: id });
  const { trip } = await feed.heard('trip');
  await eventually(() => isFollowed(server.ctx.db, id));

  feed.socket.pause();
  await eventually(async () => {
    for (let count = 0; count < 2000; count++)
      server.ctx.bus.stream('position', trip.position);
    return !(await isFollowed(server.ctx.db, id));
  });
  feed.socket.resume();
  assert.equal(await feed.closed, 1006);
});
