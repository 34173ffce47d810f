import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/assertions';
import { newPassenger } from '../support/people';
import { newLinkToken } from '../support/safety';
import { openFeed } from '../support/socket';
import { serverForFile } from '../support/suite';

const server = await serverForFile({ WEB_DIR: 'never-built' });

test('a jump of the clock is a standstill only for a car that is held', async () => {
  await server.fleet.command({ mode: 'hold' });
  const ana = await newPassenger(server);
  const { id } = await ana.request();
  const feed = await openFeed(server, 'passenger', ana.token);
  feed.send({ type: 'subscribe', tripId: id });
  await server.fleet.command({ mode: 'drive', speed: 80 });
  await feed.heard('trip', ({ trip }) => trip.status === 'in_progress');
  await server.fleet.command({ mode: 'drive', speed: 1 });

  const positions = () => feed.events.filter(({ type }) => type === 'position');
  async function hearMorePositions(count: number) {
    const before = positions().length;
    await eventually(() => positions().length >= before + count);
  }
  await hearMorePositions(3);
  await server.advance(9 * 60);
  await hearMorePositions(2);
  assert.equal((await ana.call('getTrip', { id })).checkIn, null);

  await server.fleet.command({ mode: 'hold' });
  await server.advance(9 * 60);
  await feed.heard('trip', ({ trip }) => trip.checkIn === 'standstill');
});

test('a link to a page that was never built says how to build it', async () => {
  const page = await fetch(`${server.url}/t/${newLinkToken()}`);
  assert.equal(page.status, 503);
  assert.match(await page.text(), /npm run build/);
});
