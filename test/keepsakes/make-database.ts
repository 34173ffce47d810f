// Writes database.sql, a dump of a lived-in server, and database.json: its time,
// its tokens and what it answered. It needs pg_dump.
//
//   npx tsx test/keepsakes/make-database.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { liveIn } from '../support/lived-in';
import { startTestServer } from '../support/server';
import { MAP_TABLES } from '../support/stored-rows';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { db, clock } = server.ctx;
const { ana, driver, operator, link, trips, ticket } = await liveIn(server);

// With the mail server down, a job stays in the queue.
server.ctx.mail = { send: () => Promise.reject(new Error('Down')) };
const unmailed = 'Tiene mango de madera';
await ana.call('replyToTicket', { id: ticket.id, message: unmailed });
await server.advance(0);
await server.ctx.background.stop();

// One row of each is kept of the map. The demo's has no house numbers.
await db.rows(
  `insert into houses select map_id, street_id, 12, spot, neighbourhood from corners limit 1`
);
for (const table of MAP_TABLES) {
  await db.rows(
    `delete from ${table} where ctid <> (
       select ctid from ${table} t order by length(t::text) limit 1)`
  );
}

const readings = [
  ...[
    'getProfile',
    'listContacts',
    'listSavedPlaces',
    'listPaymentMethods',
    'listDues',
    'getSafety',
    'getTripTotals',
  ].map((name) => [name, {}]),
  ['getTicket', { id: ticket.id }],
  ['getTrip', { id: trips.paid.id }],
  ['getTrip', { id: trips.booked.id }],
  ['getTripMoney', { id: trips.owed.id }],
];
const notes = {
  savedAt: clock.now(),
  tokens: {
    ana: ana.token,
    driver: driver.token,
    operator: operator.token,
    link: link.token,
  },
  unmailed,
  readings: await Promise.all(
    readings.map(async ([name, input]) => ({
      name,
      input,
      reply: await ana.call(name, input),
    }))
  ),
};

const dump = execFileSync(
  'pg_dump',
  [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    '--exclude-schema=imitation',
    '--exclude-table=dev_clock',
    server.environment.DATABASE_URL,
  ],
  { encoding: 'utf8' }
);
await server.stop();

const save = (name, text) =>
  writeFileSync(join(import.meta.dirname, name), text);
// Without comments and psql's own commands, any client can load it.
save('database.sql', dump.replace(/^(--.*|\\.*|SET \w+_timeout.*)?\n/gm, ''));
save('database.json', JSON.stringify(notes, null, 2));
