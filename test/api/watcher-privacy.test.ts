import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { endpoints, SOCKET_REJECTED } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { freePort } from '../../dev/server/free-port';
import { eventually } from '../support/assertions';
import { newDriver, newPassenger } from '../support/people';
import { addContact, newLinkToken, rideAt } from '../support/safety';
import { openFeed } from '../support/socket';
import { serverForFile } from '../support/suite';

const server = await serverForFile();

const WATCHER_ENDPOINTS = Object.values(endpoints).filter(({ path }) =>
  path.startsWith('/shared/')
);

const askEverything = (url: string, token: string) =>
  Promise.all(
    WATCHER_ENDPOINTS.map(async ({ method, path }) => {
      const address = `${url}/api/v1${path.replace(':token', token)}`;
      return (await fetch(address, { method })).json();
    })
  );

function* leavesOf(value: unknown, key = '') {
  if (value === null || typeof value !== 'object') return yield { key, value };
  for (const entry of Object.entries(value))
    yield* leavesOf(entry[1], entry[0]);
}

test('nothing that a watcher can get holds a phone, surname, address, fare or PIN', async () => {
  const ana = await newPassenger(server, { name: 'Ana Zubizarreta' });
  const mother = await addContact(ana, 'Eduviges');
  await ana.call('saveSafety', { boardingPin: true });
  const { id, fare, boardingPin } = await ana.request({
    pickup: { ...SPOTS.roma, address: 'Privada Secreta 12' },
    dropoff: { ...SPOTS.bellasArtes, address: 'Callejón Oculto 7' },
  });
  const token = newLinkToken();
  await ana.call('createShareLink', { id, token });
  const page = await openFeed(server, 'watcher', token);
  page.send({ type: 'subscribe', tripId: id });
  page.send({ type: 'hello', role: 'passenger', token });
  await page.heard('refused');

  const driver = await newDriver(server, { name: 'Rocío Xicoténcatl' });
  const replies = await askEverything(server.url, token);
  for (const step of [
    () => driver.accept(),
    () => driver.call('arriveAtPickup', { id }),
    () => driver.call('startTrip', { id, pin: boardingPin }),
    () => driver.moveTo(SPOTS.bellasArtes),
    () => ana.call('answerAllWell', { id }),
    () => ana.call('raiseEmergency', { id, alertId: randomUUID() }),
    () => ana.call('reportOwnPosition', { id, lat: 19.43, lng: -99.14 }),
    () => driver.call('completeTrip', { id }),
    () => ana.call('confirmSafeArrival', { id }),
    () => server.advance(3600),
  ]) {
    await step();
    replies.push(...(await askEverything(server.url, token)));
  }
  await page.closed;

  const everything = JSON.stringify([replies, page.events]);
  for (const shown of ['A12-BCD', 'Rocío', '"position"', 'link_expired'])
    assert.ok(everything.includes(shown), shown);
  const phones = [ana, driver, mother].map(({ phone }) => phone.slice(-10));
  const words = ['Zubizarreta', 'Xicoténcatl', 'Eduviges', 'Secreta', 'Oculto'];
  for (const secret of [...phones, ...words, ana.id, driver.id])
    assert.ok(!everything.includes(secret), secret);
  for (const { key, value } of leavesOf([replies, page.events])) {
    assert.doesNotMatch(key, /phone|address|fare|pin$|payment/i);
    assert.notEqual(value, boardingPin);
    if (!['distanceM', 'etaS'].includes(key)) assert.notEqual(value, fare);
  }
});

test('revoking closes a page held by another process, whose log never has the token', async (t) => {
  const { ana, driver, share } = await rideAt(server, 'in_progress');
  const { id, token } = await share();
  const PORT = String(await freePort());
  const env = {
    ...process.env,
    ...server.environment,
    PORT,
    LOG_LEVEL: 'info',
    // The page's source will do, built or not.
    WEB_DIR: 'apps/web',
  };
  const second = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/index.ts'],
    { env }
  );
  t.after(() => second.kill() && once(second, 'exit'));
  let log = '';
  for (const output of [second.stdout, second.stderr])
    output.on('data', (text) => (log += text));
  await eventually(() => log.includes('Ohtli is running'), 120_000);

  const url = `http://127.0.0.1:${PORT}`;
  const page = await openFeed({ url }, 'watcher', token);
  await page.heard('ready');
  await driver.moveTo(SPOTS.bellasArtes);
  await page.heard('position');
  await askEverything(url, token);

  await ana.call('revokeShareLink', { id });
  assert.equal(await page.closed, SOCKET_REJECTED);

  await fetch(`${url}/t/${token}%`);
  await fetch(`${url}/t/${token}`);
  await eventually(() => log.includes('GET /t/:token'));
  assert.ok(!log.includes(token));
});
