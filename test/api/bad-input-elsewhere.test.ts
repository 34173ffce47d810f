// Bad input on the socket, and on the routes outside the endpoint table.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, afterEach, test } from 'node:test';
import { clientMessageSchema, LIMITS } from '@ohtli/contract';
import fc from 'fast-check';
import { SPOTS } from '../../dev/demo/spots';
import { PROJECT_ROOT } from '../../dev/server/environment';
import { eventually } from '../support/assertions';
import {
  anyValue,
  ODD_VALUES,
  pathsIn,
  withValueAt,
} from '../support/bad-values';
import { liveIn } from '../support/lived-in';
import { UNKNOWN_SIGNATURE } from '../support/payments';
import { startTestServer } from '../support/server';
import { openFeed } from '../support/socket';
import { storedRows } from '../support/stored-rows';

// The pages' sources have the names of the built ones, and need no build.
const server = await startTestServer({
  WEB_DIR: join(PROJECT_ROOT, 'apps/web'),
  CONSOLE_DIR: join(PROJECT_ROOT, 'apps/admin'),
  METRICS_KEY: 'k'.repeat(32),
});
after(() => server.stop());
const world = await liveIn(server);
const before = await storedRows(server.ctx.db);
afterEach(async () => {
  await server.advance(0);
  assert.deepEqual(await storedRows(server.ctx.db), before);
});

const asText = (value) =>
  typeof value === 'string'
    ? value.toWellFormed()
    : String(JSON.stringify(value));
const anyPart = fc.oneof(
  anyValue.map((value) => encodeURIComponent(asText(value))),
  fc.constantFrom(
    '%',
    '%zz',
    '%c0%af',
    '..%2f..%2fpackage.json',
    'a&to=b',
    '1',
    '4194304'
  )
);

async function ask(path: string, request = {}) {
  const reply = await fetch(server.url + path, {
    redirect: 'manual',
    ...request,
  });
  const text = await reply.text();
  assert.ok(reply.status < 500, `${path}: ${reply.status}`);
  assert.doesNotMatch(text, /"private"|node_modules/);
  return { status: reply.status, text };
}

test('no address or header makes a page, a tile or a probe fail', async () => {
  const paths = [
    '/*',
    '/api/v1/*',
    '/health?*',
    '/metrics?*',
    '/t/*',
    '/assets/*',
    '/console/*',
    '/console/assets/*',
    '/tiles/*/1/1.mvt',
    '/tiles/14/*/*.mvt',
    '/pay/card?*',
    '/pay/return?outcome=done&to=*',
    '/pay/return?to=ohtli://a&outcome=*',
  ];
  const anyHeaders = fc.dictionary(
    fc.constantFrom(
      'Range',
      'If-Match',
      'If-Modified-Since',
      'Accept-Language',
      'Authorization',
      'Origin'
    ),
    fc.constantFrom(
      '',
      '*',
      'bytes=999999-',
      'Bearer ñ',
      ';q=,,',
      '"',
      'x'.repeat(500)
    )
  );
  for (const path of paths) {
    await fc.assert(
      fc.asyncProperty(anyPart, anyHeaders, async (part, headers) => {
        await ask(path.split('*').join(part), { headers: { ...headers } });
      }),
      { seed: 9, numRuns: 40 }
    );
  }
});

test('a webhook of any shape is refused', async () => {
  const bodies = [
    ...ODD_VALUES.map(asText),
    '['.repeat(30_000) + ']'.repeat(30_000),
    ' '.repeat(LIMITS.bodyBytes + 1),
  ];
  for (const body of bodies) {
    for (const type of ['application/json', 'text/plain']) {
      const headers = { ...UNKNOWN_SIGNATURE, 'Content-Type': type };
      const { status } = await ask('/pay/webhook', {
        method: 'POST',
        headers,
        body,
      });
      assert.ok(status >= 400, body);
    }
  }
});

test('the phone exchange is given no number for nonsense', async () => {
  const headers = {
    Authorization: `Basic ${btoa(`exchange:${server.environment.EXCHANGE_KEY}`)}`,
    'Content-Type': 'application/x-www-form-urlencoded',
  };
  const called = encodeURIComponent(server.environment.RELAY_PHONE);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('caller=', 'caller[a]=', 'caller=1&caller=', ''),
      anyPart,
      async (field, part) => {
        const body = `called=${called}&${field}${part}`;
        const { status, text } = await ask('/api/v1/exchange/calls', {
          method: 'POST',
          headers,
          body,
        });
        assert.ok(status === 400 || text === '', text);
      }
    ),
    { seed: 9 }
  );
});

for (const [role, { token }] of Object.entries({
  passenger: world.ana,
  driver: world.driver,
  watcher: world.link,
})) {
  test(`a ${role}'s socket refuses each bad message, and stays open`, async () => {
    const feed = await openFeed(server, role, token);
    const refusals = () => feed.events.filter(({ type }) => type === 'refused');
    let sent = 0;
    for (const good of [
      { type: 'hello', role, token, language: 'es' },
      { type: 'subscribe', tripId: world.trips.live.id },
      { type: 'unsubscribe', tripId: world.trips.live.id },
      {
        type: 'position',
        ...SPOTS.roma,
        heading: 0,
        at: world.trips.live.requestedAt,
      },
    ]) {
      for (const path of pathsIn(good)) {
        const bad = ODD_VALUES.map((value) =>
          withValueAt(good, path, value)
        ).filter((message) => !clientMessageSchema.safeParse(message).success);
        bad.forEach(feed.send);
        sent += bad.length;
        await eventually(() => refusals().length === sent);
      }
    }
    assert.deepEqual(
      new Set(refusals().map(({ error }) => error.code)),
      new Set(['invalid_input'])
    );
  });
}
