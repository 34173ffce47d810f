// A database that an earlier version wrote opens whole under this one.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { openDatabase } from '@ohtli/api/database/connection';
import { migrateDatabase } from '@ohtli/api/database/migrate';
import { secondsBetween } from '@ohtli/contract';
import { startDevServer } from '../../dev/server/dev-server';
import { createDatabase } from '../../dev/server/databases';
import { scratchEnvironment } from '../../dev/server/scratch';
import { eventually } from '../support/assertions';
import { consoleClient } from '../support/operator';
import { clientOf } from '../support/people';
import { storedRows } from '../support/stored-rows';

const keepsake = (name: string) =>
  readFileSync(new URL(`../keepsakes/${name}`, import.meta.url), 'utf8');
const { savedAt, tokens, readings, unmailed } = JSON.parse(
  keepsake('database.json')
);

const { environment, discard } = await scratchEnvironment({
  LOG_LEVEL: 'error',
});
await createDatabase(environment.DATABASE_URL);
const db = await openDatabase(environment.DATABASE_URL);
await db.withClient((client) =>
  client.query(`${keepsake('database.sql')}; reset all`)
);
const saved = await storedRows(db, ['migrations']);
await migrateDatabase(db);
const migrated = await storedRows(db, []);

// The server wakes at the moment of the dump.
await db.rows(
  `create table dev_clock as select ${secondsBetween(new Date(), savedAt)}::float8 as ahead`
);
await db.close();
const server = await startDevServer(environment);
after(() => server.close().finally(discard));

/** `now`, without the fields that have been added since `then`. */
function asOf(then, now) {
  if (!then || !now || typeof now !== 'object') return now;
  if (Array.isArray(now))
    return now.map((item, index) => asOf(then[index], item));
  return Object.fromEntries(
    Object.keys(then).map((key) => [key, asOf(then[key], now[key])])
  );
}

test('every table was filled, and migrating loses no row', () => {
  for (const [table, rows] of Object.entries(saved)) {
    assert.ok(rows.length > 0, `${table} is empty`);
    assert.equal(migrated[table].length, rows.length, table);
  }
});

test('she is still signed in, and sees all that she saw', async () => {
  for (const { name, input, reply } of readings) {
    const now = await clientOf(server, tokens.ana)(name, input);
    assert.deepEqual(asOf(reply, now), reply);
  }
});

test('the operator finds the open alert, and can read every trip', async () => {
  const operator = consoleClient(server, tokens.operator);
  assert.equal((await operator('listOpenAlerts'))[0].kind, 'emergency');
  for (const { id, fare } of saved.trips)
    assert.equal((await operator('inspectTrip', { id })).fare, fare);
});

test('the ride that was under way goes on, in front of its watcher', async () => {
  const driver = clientOf(server, tokens.driver);
  await driver('startTrip', { id: (await driver('getShift')).trip.id });
  const shared = await clientOf(server)('getSharedTrip', {
    token: tokens.link,
  });
  assert.equal(shared.status, 'in_progress');
});

test('the job that was queued is run', () =>
  eventually(() =>
    server.mail.sentTo().some(({ text }) => text.includes(unmailed))
  ));
