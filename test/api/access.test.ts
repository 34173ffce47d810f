// Every endpoint and every socket subscription, tried by everyone it is not for.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { SOCKET_REJECTED } from '@ohtli/contract';
import { TEST_OPERATOR } from '../../dev/demo/operator';
import { SPOTS } from '../../dev/demo/spots';
import { everyEndpoint, UUIDS } from '../support/every-endpoint';
import { liveIn } from '../support/lived-in';
import { consoleClient } from '../support/operator';
import { clientOf, newDriver, newPassenger } from '../support/people';
import { rideAt } from '../support/safety';
import { startTestServer } from '../support/server';
import { openFeed } from '../support/socket';
import { storedRows } from '../support/stored-rows';

const server = await startTestServer();
after(() => server.stop());
const { PARTNER_KEY } = server.environment;

/** A token of each kind that was good once. */
async function endedTokens() {
  const { ana, driver, share } = await rideAt(server, 'completed');
  const [link, leaver] = [await share(), await newPassenger(server)];
  const operator = await consoleClient(server)('signInOperator', TEST_OPERATOR);
  await ana.call('revokeShareLink', link);
  await ana.call('signOut');
  await leaver.call('deleteAccount');
  await clientOf(server, PARTNER_KEY)('withdrawDriverToken', { id: driver.id });
  await consoleClient(server, operator.token)('signOutOperator');
  return {
    'a signed-out passenger': ana.token,
    'a deleted account': leaver.token,
    'a withdrawn driver': driver.token,
    'a revoked link': link.token,
    'a signed-out operator': operator.token,
  };
}

const ended = await endedTokens();
const otherRide = await rideAt(server, 'in_progress');
const otherLink = await otherRide.share();
const world = await liveIn(server);
const { ana, trips } = world;
const requests = everyEndpoint(server, world);
const tokens = {
  ...ended,
  nobody: '',
  passenger: ana.token,
  driver: world.driver.token,
  watcher: world.link.token,
  partner: PARTNER_KEY,
  operator: world.operator.token,
};

// Only the last two tests have callers who may change what is there.
let before = await storedRows(server.ctx.db);
afterEach(async () => {
  const now = await storedRows(server.ctx.db);
  for (const [table, rows] of Object.entries(before)) {
    const isKept = (row) => now[table].some((it) => isDeepStrictEqual(it, row));
    assert.deepEqual(
      rows.filter((row) => !isKept(row)),
      [],
      table
    );
  }
});

test('every endpoint says who may call it, and only these are open to anyone', () => {
  const open = requests.filter(({ endpoint }) => !(endpoint.access in tokens));
  assert.deepEqual(open.map(({ name }) => name).sort(), [
    'alertOperator',
    'askIfAllIsWell',
    'deleteAccountByCode',
    'getCardForm',
    'getLastStreet',
    'getOperatorFacts',
    'getSharedTrip',
    'requestCode',
    'signInOperator',
    'verifyCode',
  ]);
});

for (const [holder, token] of Object.entries(tokens)) {
  test(`${holder}: no endpoint for someone else answers`, async () => {
    for (const { name, endpoint, input, send } of requests) {
      if (endpoint.access === 'anyone' || endpoint.access === holder) continue;
      assert.equal((await send(input, { token })).status, 401, name);
    }
    if (holder === 'watcher') return;
    for (const { name, endpoint, send } of requests) {
      if (endpoint.path.includes(':token'))
        assert.equal((await send({ token })).status, 404, name);
    }
  });

  test(`${holder}: no socket for someone else opens`, async () => {
    for (const role of ['passenger', 'driver', 'watcher']) {
      if (role === holder) continue;
      const feed = await openFeed(server, role, token);
      feed.send({ type: 'subscribe', tripId: trips.live.id });
      assert.equal(await feed.closed, SOCKET_REJECTED);
      assert.deepEqual(feed.events, []);
    }
  });
}

const hers = [
  ana,
  world.contact,
  world.place,
  world.card,
  world.link,
  world.ticket,
  world.offer,
  ...Object.values(trips),
];
const secrets = [
  ...hers.map(({ id }) => id),
  ana.phone,
  ana.email,
  'Zúñiga',
  world.contact.phone,
];
const secretsIn = (reply) =>
  secrets.filter((secret) => JSON.stringify(reply).includes(secret));

for (const [access, newStranger] of Object.entries({
  passenger: () => newPassenger(server),
  driver: () => newDriver(server, { code: 'van' }),
})) {
  test(`another ${access} learns nothing of hers, not even that it exists`, async () => {
    for (const { name, endpoint, input, send } of requests) {
      if (endpoint.access !== access) continue;
      const { token } = await newStranger();
      const { data: reply } = await send(input, { token });
      assert.deepEqual(secretsIn(reply), [], name);

      const unknown = JSON.stringify(input).replace(UUIDS, () => randomUUID());
      if (unknown === JSON.stringify(input)) continue;
      assert.deepEqual(
        reply,
        (await send(JSON.parse(unknown), { token })).data,
        name
      );
    }
  });
}

test('another passenger cannot use her things on a trip of her own', async () => {
  const { id, ana: stranger } = otherRide;
  const { scheduledFor } = trips.booked;
  const quote = await stranger.quote({ scheduledFor });
  const attempts = {
    requestTrip: { quoteId: quote.id, paymentMethodId: world.card.id },
    textShareLinks: { id, contactIds: [world.contact.id] },
    createShareLink: { id, token: world.link.token },
  };
  for (const [name, input] of Object.entries(attempts))
    await assert.rejects(
      stranger.call(name, input),
      ({ status }) => status < 500
    );
});

test("another trip's passenger, driver and watcher hear nothing of hers", async () => {
  const feeds = [
    await openFeed(server, 'passenger', otherRide.ana.token),
    await openFeed(server, 'driver', otherRide.driver.token),
    await openFeed(server, 'watcher', otherLink.token),
  ];
  const own = await openFeed(server, 'passenger', ana.token);
  for (const feed of [...feeds, own])
    feed.send({ type: 'subscribe', tripId: trips.live.id });
  for (const feed of feeds)
    assert.equal((await feed.heard('refused')).error.code, 'not_found');
  await own.heard('trip');

  before = {};
  await server.advance(1);
  await world.driver.moveTo(SPOTS.roma);
  await ana.call('reportOwnPosition', { id: trips.live.id, ...SPOTS.roma });
  await own.heard('position');
  const { version } = await ana.call('getTrip', { id: trips.live.id });
  await own.heard('trip', ({ trip }) => trip.version === version);

  for (const feed of feeds) {
    feed.send({ type: 'ping' });
    await feed.heard('pong');
    assert.deepEqual(secretsIn(feed.events), []);
  }
});

test('the same requests find their subject when the rightful caller makes them', async () => {
  before = {};
  for (const { name, send } of requests) {
    const { status, data } = await send();
    assert.ok(
      ![401, 404].includes(status) && status < 500,
      `${name}: ${data.error?.code}`
    );
  }
});
