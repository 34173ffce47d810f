// What a server does on its way back from an outage, or when another has one.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { withLockedTrip } from '@ohtli/api/services/trips/locked-trip';
import { WAITS } from '@ohtli/contract';
import pg from 'pg';
import { SPOTS } from '../../dev/demo/spots';
import { eventually } from '../support/assertions';
import { newPassenger } from '../support/people';
import { rideAt } from '../support/safety';
import { serverForFile } from '../support/suite';

const server = await serverForFile({ LOG_LEVEL: 'silent' });

test('an outage of ours is not held against drivers as their silence', async () => {
  const waiting = await rideAt(server, 'driver_assigned');
  const riding = await rideAt(server, 'in_progress');
  const gone = await rideAt(server, 'driver_assigned');
  await server.restart();
  // The server finds what it would after an hour away.
  await server.ctx.db.sequelize.query(`
    update driver_positions set heard_at = heard_at - interval '1 hour';
    update trips set driver_assigned_at = driver_assigned_at - interval '1 hour',
      driver_arrived_at = driver_arrived_at - interval '1 hour',
      in_progress_at = in_progress_at - interval '1 hour'`);
  await server.advance(0);

  for (const { driver } of [waiting, riding]) await driver.moveTo(SPOTS.roma);
  await server.advance(WAITS.silenceWhileFree * 2);
  assert.equal((await waiting.trip()).status, 'driver_assigned');
  assert.deepEqual(await riding.alerts(), []);
  assert.equal((await gone.trip()).status, 'searching');
});

test('a connection that is cut the moment it opens ends no server', async (t) => {
  const { connect } = pg.Client.prototype;
  const opening = t.mock.method(
    pg.Client.prototype,
    'connect',
    function (...args) {
      this.once('connect', () =>
        this.connection.emit('errorMessage', new Error('Terminated'))
      );
      this.once('connect', () => this.connection.stream.destroy());
      return connect.apply(this, args);
    }
  );
  const { db } = server.ctx;
  await db.sequelize.connectionManager.pool.destroyAllNow();
  await assert.rejects(
    Promise.all(Array.from({ length: 10 }, () => db.rows('select 1')))
  );

  opening.mock.restore();
  await eventually(async () => (await fetch(`${server.url}/health`)).ok);
});

test('a new tariff is taken up even if the first reading of it fails', async (t) => {
  const { db, bus } = server.ctx;
  const ana = await newPassenger(server);
  t.mock.method(
    db.cities,
    'findAll',
    () => Promise.reject(new Error('Connection terminated')),
    { times: 1 }
  );
  await db.transaction(async (tx) => {
    await db.rows('update vehicle_types set min_fare = 99900', [], tx);
    await bus.publish('cities', null, tx);
  });
  await eventually(async () => (await ana.quote()).fare === 99_900);
});

test('an emergency text goes out as soon as the gateway is back, however often it failed', async (t) => {
  const { id, ana } = await rideAt(server, 'in_progress');
  const send = t.mock.method(server.sms, 'send', () =>
    Promise.reject(new Error('Down'))
  );
  const tries = () =>
    send.mock.calls.filter((call) => call.arguments[0].text.includes(id))
      .length;
  await ana.call('raiseEmergency', { id, alertId: randomUUID() });
  await eventually(async () => {
    await server.ctx.db.rows('update pgboss.job set start_after = now()');
    await server.advance(0);
    return tries() >= 10;
  });

  send.mock.restore();
  await eventually(() =>
    server.sms.sentTo().some(({ text }) => text.includes(id))
  );
});

test(
  'a trip that a vanished server left locked comes free',
  { timeout: 60_000 },
  async (t) => {
    t.mock.method(console, 'warn', () => {});
    const { id, ana } = await rideAt(server, 'driver_assigned');
    let cancelled;
    await assert.rejects(
      withLockedTrip(server.ctx, { id }, async () => {
        cancelled = await ana.call('cancelTrip', { id, acceptedFee: 0 });
      })
    );
    assert.equal(cancelled.status, 'cancelled_by_passenger');
  }
);
