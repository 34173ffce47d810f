import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { afterEach, test } from 'node:test';
import { payPalProcessor } from '@ohtli/api/gateways/paypal/processor';
import { PROJECT_ROOT } from '../../dev/server/environment';
import { freePort } from '../../dev/server/free-port';
import { eventually, refusal } from '../support/assertions';
import {
  assertBooksAgree,
  holdsOf,
  newCard,
  timelineUpTo,
  UNKNOWN_SIGNATURE,
} from '../support/payments';
import { clientOf, newDriver, newPassenger } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile({ PAYPAL_TIMEOUT_MS: '15000' });
const { paypal, ctx } = server;
const { faults } = paypal;
const patient = ctx.processor;
const impatient = payPalProcessor({
  ...paypal.settings,
  PAYPAL_TIMEOUT_MS: '200',
});

// Whatever a test did to the processor, in the end no money is left held.
afterEach(async () => {
  faults.clear();
  await server.advance(11 * 60);
  await assertBooksAgree(server);
});

async function readyToRequest() {
  const ana = await newPassenger(server);
  const card = await newCard(server, ana);
  const order = { quoteId: (await ana.quote()).id, paymentMethodId: card.id };
  return {
    ana,
    order,
    request: (changes = {}) =>
      ana.call('requestTrip', { ...order, ...changes }),
    trips: async () => (await ana.call('listTrips')).data.length,
    holds: () => holdsOf(server, ana),
  };
}

/** Requests until a request has timed out on a stalled authorization. */
async function timeOut(request, fault) {
  faults.inject('authorize', fault, Infinity);
  ctx.processor = impatient;
  await eventually(async () => {
    await refusal(request(), 'processor_unavailable');
    return faults.stalled;
  });
  ctx.processor = patient;
}

test('a double tap makes one trip and one hold', async () => {
  const { request, holds } = await readyToRequest();
  const trips = await Promise.all([1, 2, 3, 4, 5].map(() => request()));
  assert.equal(new Set(trips.map(({ id }) => id)).size, 1);
  assert.equal((await request()).id, trips[0].id);
  await server.advance(0);
  assert.deepEqual(await holds(), [['held', 0]]);
});

test('two cards at once make one trip, and the other hold is released', async () => {
  const { ana, request, trips, holds } = await readyToRequest();
  const other = await newCard(server, ana);
  faults.inject('authorize', 'stall_reply', 2);
  const both = Promise.all([request(), request({ paymentMethodId: other.id })]);
  await eventually(() => faults.stalled === 2);
  faults.clear();
  await both;
  await server.advance(0);

  assert.equal(await trips(), 1);
  assert.deepEqual((await holds()).sort(), [
    ['held', 0],
    ['released', 0],
  ]);
});

for (const fault of ['lose_reply', 'error', 'throttle', 'expire_token']) {
  test(`one "${fault}" at every call still makes one charge`, async () => {
    const driver = await newDriver(server);
    const { ana, request, holds } = await readyToRequest();
    for (const call of [
      'signIn',
      'openOrder',
      'authorize',
      'readOrder',
      'capture',
    ])
      faults.inject(call, fault);
    const { id, fare } = await request();
    await driver.driveTo('completed');

    assert.deepEqual(await timelineUpTo(ana, id, 'charged'), [
      ['held', fare],
      ['charged', fare],
    ]);
    assert.deepEqual(await holds(), [['captured', fare]]);
  });
}

for (const fault of ['refuse', 'deny']) {
  test(`an authorization that meets "${fault}" makes no trip, and is not replayed`, async () => {
    const { request, trips } = await readyToRequest();
    faults.inject('authorize', fault);
    await refusal(request(), 'payment_declined');
    assert.equal(await trips(), 0);
    assert.equal((await request()).paymentStatus, 'authorized');
  });

  test(`a capture that meets "${fault}" leaves the trip completed and the fare owed`, async () => {
    const driver = await newDriver(server);
    const { ana, request } = await readyToRequest();
    faults.inject('capture', fault);
    const { id, fare } = await request();
    await driver.driveTo('completed');

    assert.deepEqual(await timelineUpTo(ana, id, 'released'), [
      ['held', fare],
      ['owed', fare],
      ['released', fare],
    ]);
    const { status, paymentStatus } = await ana.call('getTrip', { id });
    assert.deepEqual([status, paymentStatus], ['completed', 'failed']);
  });
}

test('a release whose reply is lost enters the ledger at once', async () => {
  const { ana, request } = await readyToRequest();
  const { id, fare } = await request();
  faults.inject('release', 'lose_reply');
  await ana.call('cancelTrip', { id, acceptedFee: 0 });
  assert.deepEqual(await timelineUpTo(ana, id, 'released'), [
    ['held', fare],
    ['released', fare],
  ]);
});

test('after a time-out, asking again takes up the same hold', async () => {
  const { request, trips, holds } = await readyToRequest();
  await timeOut(request, 'stall_reply');
  assert.equal(await trips(), 0);
  faults.clear();
  await request();
  assert.deepEqual(await holds(), [['held', 0]]);
});

test('after a time-out, a hold that she never came back for is released', async () => {
  const { request, holds } = await readyToRequest();
  await timeOut(request, 'stall_reply');
  await server.advance(121);
  assert.deepEqual(await holds(), [['released', 0]]);
});

test('a hold placed long after we gave up is released on its webhook', async () => {
  const { request, holds } = await readyToRequest();
  await timeOut(request, 'stall');
  await server.advance(121);
  assert.deepEqual(await holds(), []);
  faults.clear();
  await eventually(async () => (await holds())[0]?.[0] === 'released');
});

test('a server killed between authorizing and saving leaves no hold behind', async (t) => {
  const PORT = String(await freePort());
  const doomed = { url: `http://127.0.0.1:${PORT}` };
  const start = `(await import('./dev/server/dev-server.ts')).startDevServer(process.env)`;
  const child = spawn(
    process.execPath,
    ['--import=tsx', '--input-type=module', '--eval', start],
    {
      cwd: PROJECT_ROOT,
      env: { ...server.environment, ...paypal.settings, PORT },
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  );
  t.after(() => child.kill('SIGKILL'));
  await eventually(
    () =>
      fetch(`${doomed.url}/health`).then(
        ({ ok }) => ok,
        () => false
      ),
    90_000
  );

  const [returns, leaves] = [await readyToRequest(), await readyToRequest()];
  faults.inject('authorize', 'stall_reply', 2);
  const lost = [returns, leaves].map(({ ana, order }) =>
    assert.rejects(clientOf(doomed, ana.token)('requestTrip', order))
  );
  await eventually(() => faults.stalled === 2);
  child.kill('SIGKILL');
  await Promise.all(lost);

  await returns.request();
  await server.advance(121);
  assert.deepEqual(
    [await returns.trips(), await returns.holds()],
    [1, [['held', 0]]]
  );
  assert.deepEqual(
    [await leaves.trips(), await leaves.holds()],
    [0, [['released', 0]]]
  );
});

test('a pending authorization makes a trip only once it is decided', async () => {
  const { request, holds } = await readyToRequest();
  faults.inject('authorize', 'pend');
  await refusal(request(), 'payment_pending');
  await refusal(request(), 'payment_pending');
  await paypal.decidePending('yes');
  await request();
  assert.deepEqual(await holds(), [['held', 0]]);
});

for (const [verdict, entry, webhooks] of [
  ['yes', 'charged', true],
  ['no', 'owed', true],
  ['yes', 'charged', false],
]) {
  test(`a pending capture is ${entry} once decided, ${webhooks ? 'on its' : 'even with no'} webhook`, async (t) => {
    const driver = await newDriver(server);
    const { ana, request } = await readyToRequest();
    faults.inject('capture', 'pend');
    const { id, fare } = await request();
    await driver.driveTo('completed');
    await server.advance(0);
    assert.deepEqual(await timelineUpTo(ana, id, 'held'), [['held', fare]]);

    if (!webhooks) t.mock.method(paypal.notices, 'send', async () => {});
    await paypal.decidePending(verdict);
    if (!webhooks) await server.advance(3601);
    assert.deepEqual((await timelineUpTo(ana, id, entry))[1], [entry, fare]);
  });
}

test('a webhook that PayPal did not send is refused', async () => {
  for (const [headers, body] of [
    [{}, '{}'],
    [UNKNOWN_SIGNATURE, '{}'],
    [UNKNOWN_SIGNATURE, 'not JSON'],
  ]) {
    const reply = await fetch(`${server.url}/pay/webhook`, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body,
    });
    assert.equal(reply.status, 401);
  }
});

test('a stalled processor delays no one else, nor her own other requests', async () => {
  const driver = await newDriver(server, { code: 'van' });
  // More than the pool has connections.
  const waiting = await Promise.all(Array.from({ length: 12 }, readyToRequest));
  const { ana } = waiting[0];
  const { id: quoteId } = await ana.quote({ code: 'van' });
  faults.inject('authorize', 'stall', Infinity);
  const requests = Promise.allSettled(waiting.map(({ request }) => request()));
  await eventually(() => faults.stalled === waiting.length);

  const { id } = await ana.call('requestTrip', {
    quoteId,
    paymentMethodId: ana.defaultPaymentMethodId,
  });
  assert.equal((await driver.accept()).id, id);

  faults.clear();
  const [hers, ...others] = await requests;
  assert.equal(hers.reason.code, 'trip_in_progress');
  assert.ok(others.every(({ status }) => status === 'fulfilled'));
});
