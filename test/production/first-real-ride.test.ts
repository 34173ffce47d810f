import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { serverSettings } from '@ohtli/api/config/settings';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../../dev/chromium';
import { demoExtract } from '../../dev/demo/map';
import { SPOTS } from '../../dev/demo/spots';
import { createDatabase } from '../../dev/server/databases';
import { freePort } from '../../dev/server/free-port';
import { scratchEnvironment } from '../../dev/server/scratch';
import { MailInbox } from '../../dev/stand-ins/server/mail-inbox';
import { ConsolePage, DESKTOP } from '../e2e/support/console-page';
import { eventually, refusal } from '../support/assertions';
import { jsonFile, signedInOperator, squareAround } from '../support/operator';
import { latestCode, newDriver, newPassenger } from '../support/people';
import { newLinkToken } from '../support/safety';
import { openFeed } from '../support/socket';
import { listenAsKannel, makeRelease, statusOf } from './release';

const release = await makeRelease();
const scratch = await scratchEnvironment();
const [kannel, mail] = [await listenAsKannel(), await MailInbox.start()];
const servers = [];
after(async () => {
  for (const server of servers) await server.stop();
  for (const each of [kannel, mail]) await each.close();
  for (const each of [scratch, release]) await each.discard();
});

const newKey = () => randomBytes(32).toString('hex');
const { DATABASE_URL, MAP_DIR, PORT } = scratch.environment;
const required = Object.keys(serverSettings.shape).filter(
  (name) => !serverSettings.shape[name].safeParse(undefined).success
);
const settings = {
  ...Object.fromEntries(
    required.map((name) => [name, scratch.environment[name]])
  ),
  MAP_DIR,
  PUBLIC_URL: `http://127.0.0.1:${PORT}`,
  METRICS_KEY: newKey(),
  KANNEL_URL: kannel.url,
  KANNEL_USERNAME: 'ohtli',
  KANNEL_PASSWORD: newKey(),
  KANNEL_FROM: 'Ohtli',
  ...mail.settings,
};
await createDatabase(DATABASE_URL);

const asBearer = (token: string) => ({
  headers: { Authorization: `Bearer ${token}` },
});
const secrets = [settings.KANNEL_PASSWORD];

test('every missing setting is named at once', async () => {
  const { stderr } = await release
    .npm(['start'], { PAYPAL_CLIENT_ID: 'an id' })
    .catch((failure) => failure);
  for (const name of [
    ...required,
    'KANNEL_URL',
    'SMTP_URL',
    'PAYPAL_CLIENT_SECRET',
  ]) {
    assert.match(stderr, new RegExp(`Check these settings: .*${name}`));
  }
});

test('two servers start together on an empty database, and are healthy once they have a map', async () => {
  const ports = [PORT, await freePort()];
  async function startBoth(health: number) {
    servers.splice(
      0,
      2,
      ...ports.map((PORT) => release.start({ ...settings, PORT }))
    );
    for (const server of servers)
      await eventually(() => server.answers(health), 60_000);
  }
  await startBoth(503);
  for (const server of servers) assert.equal(await server.stop(), 0);

  const extract = join(MAP_DIR, 'streets.osm.pbf');
  await writeFile(extract, demoExtract());
  await release.npm(['run', 'map:import', '--', extract], settings);
  await startBoth(200);
});

test('a city opened in the console carries a whole ride, across both servers', async (t) => {
  const [first, second] = servers.map(({ url }) => ({
    url,
    sms: kannel,
    environment: settings,
  }));
  await refusal(signedInOperator(first), 'wrong_credentials');
  const email = 'marta@ohtli.example';
  const { stdout } = await release.npm(
    ['run', 'operator:create', '--', email, 'Marta Solís'],
    settings
  );
  const password = stdout.trim().split(' ').at(-1);

  const browser = await chromium.launch(chromiumOptions());
  t.after(() => browser.close());
  const desk = new ConsolePage(
    await browser.newPage({ viewport: DESKTOP, locale: 'en-US' })
  );
  await desk.signIn(`${first.url}/console`, { email, password });
  await desk.prepareCity(
    'Ciudad de México',
    jsonFile(squareAround(SPOTS.roma))
  );
  await desk.act('Activate');

  const ana = await newPassenger(first);
  const driver = await newDriver(second);
  const { id, fare } = await ana.request();
  const feed = await openFeed(first, 'passenger', ana.token);
  feed.send({ type: 'subscribe', tripId: id });
  await driver.driveTo('in_progress');
  const token = newLinkToken();
  const link = await ana.call('createShareLink', { id, token });
  assert.equal(await statusOf(link.url), 200);
  await driver.call('completeTrip', { id });

  const { trip } = await feed.heard(
    'trip',
    ({ trip }) => trip.status === 'completed'
  );
  assert.deepEqual([trip.fare, trip.paymentStatus], [fare, 'collected_cash']);
  await desk.open('Trips');
  await desk.row('Completed').getByText('Ana Torres').waitFor();
  secrets.push(
    password,
    token,
    ana.token,
    driver.token,
    ana.phone.slice(3),
    ` ${latestCode(first, ana.phone)}`
  );
});

test('nothing of development is there', async () => {
  for (const path of [
    'dev',
    'test',
    'node_modules/typescript',
    'node_modules/vite',
    'node_modules/expo',
  ]) {
    assert.ok(!release.has(path), path);
  }
  assert.equal(await statusOf(`${servers[0].url}/dev/sms`), 404);
  assert.equal(
    await statusOf(`${servers[0].url}/dev/clock`, { method: 'POST' }),
    404
  );
});

test('only the holder of their key reads the metrics', async () => {
  const url = `${servers[0].url}/metrics`;
  assert.equal(await statusOf(url), 404);
  assert.equal(await statusOf(url, asBearer(settings.PARTNER_KEY)), 404);
  const metrics = await (
    await fetch(url, asBearer(settings.METRICS_KEY))
  ).text();
  assert.match(
    metrics,
    /^ohtli_request_seconds_count{method="POST",route="\/api\/v1\/trips",status="200"} 1$/m
  );
  assert.match(metrics, /^ohtli_open_sockets 1$/m);
});

test('a request under way is answered before the server stops, and the logs hold no secret', async () => {
  const [server] = servers;
  const slow = request(`${server.url}/api/v1/sign-in/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(slow, 'continue');
  const stopped = server.stop();
  await eventually(() => server.log.includes('Finishing'));
  const [response] = await once(slow.end('{"phone":"5512345678"}'), 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal(await stopped, 0);

  const logs = servers.map(({ log }) => log).join();
  assert.match(logs, /POST \/api\/v1\/trips 200/);
  for (const secret of [...secrets, '5512345678'])
    assert.ok(!logs.includes(secret), secret);
});
