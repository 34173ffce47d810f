import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { payPalOrders } from '@ohtli/api/gateways/paypal/orders';
import { payPalPayments } from '@ohtli/api/gateways/paypal/payments';
import { asDecline, payPalRest } from '@ohtli/api/gateways/paypal/rest';

const token = (name, expires_in = 32_400) => [
  200,
  { access_token: name, expires_in },
];
const OK = [200, {}];

/** A server that gives these replies in turn, and notes each request's token. */
async function scripted(t, replies) {
  const heard = [];
  const server = createServer((request, response) => {
    const [scheme, value] = request.headers.authorization.split(' ');
    heard.push(scheme === 'Basic' ? 'sign in' : value);
    const [status, body, headers] = replies.shift();
    response.writeHead(status, headers).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  const rest = payPalRest({
    PAYPAL_API_URL: `http://127.0.0.1:${server.address().port}`,
    PAYPAL_CLIENT_ID: 'client',
    PAYPAL_CLIENT_SECRET: 'secret',
    PAYPAL_TIMEOUT_MS: 15_000,
  });
  return { heard, rest, ask: () => rest({ method: 'get', url: '/' }) };
}

test('calls share one token until it runs out or is rejected', async (t) => {
  const { heard, ask } = await scripted(t, [
    token('brief', 30),
    OK,
    token('a'),
    OK,
    OK,
    [401, {}],
    token('b'),
    OK,
  ]);
  await ask();
  await Promise.all([ask(), ask()]);
  await ask();
  assert.equal(
    heard.join(', '),
    'sign in, brief, sign in, a, a, a, sign in, b'
  );
});

test('a failed sign-in does not outlast its call', async (t) => {
  const { ask } = await scripted(t, [
    ...Array(3).fill([503, 'down']),
    token('a'),
    OK,
  ]);
  await assert.rejects(ask());
  assert.deepEqual(await ask(), {});
});

test('asked to wait longer than we can, we do not ask again', async (t) => {
  const { heard, ask } = await scripted(t, [
    token('a'),
    [429, {}, { 'Retry-After': 60 }],
  ]);
  await assert.rejects(ask());
  assert.deepEqual(heard, ['sign in', 'a']);
});

test("a fault in the merchant's account is never her decline", async (t) => {
  const refusing = (issue) => [
    422,
    { name: 'UNPROCESSABLE_ENTITY', details: [{ issue }] },
  ];
  const { ask } = await scripted(t, [
    token('a'),
    refusing('INSTRUMENT_DECLINED'),
    refusing('AUTH_CAPTURE_NOT_ENABLED'),
  ]);
  assert.equal((await ask().catch(asDecline)).issue, 'INSTRUMENT_DECLINED');
  await assert.rejects(ask().catch(asDecline), /AUTH_CAPTURE_NOT_ENABLED/);
});

test('a hold is taken for gone only when PayPal itself says so', async (t) => {
  const { rest } = await scripted(t, [
    token('a'),
    ...Array(3).fill([404, '<h1>Not Found</h1>']),
    [404, { name: 'RESOURCE_NOT_FOUND' }],
  ]);
  const release = () =>
    payPalPayments(rest).release({ key: 'K', orderId: 'O', amount: 7100 });
  await assert.rejects(release(), /404/);
  assert.equal(await release(), 'refused');
});

test('3-D Secure declines a card that failed it, not one that was never checked', async () => {
  const authorizations = [{ id: 'A', status: 'CREATED' }];
  const authorized = {
    status: 'COMPLETED',
    purchase_units: [{ payments: { authorizations } }],
  };
  for (const [liability_shift, enrollment_status, status] of [
    ['POSSIBLE', 'Y', 'held'],
    ['NO', 'N', 'held'],
    ['NO', 'U', 'held'],
    ['NO', 'B', 'held'],
    ['NO', 'Y', 'declined'],
    ['NO', undefined, 'declined'],
    ['UNKNOWN', 'U', 'declined'],
  ]) {
    const three_d_secure = { enrollment_status };
    const card = { authentication_result: { liability_shift, three_d_secure } };
    const checked = { status: 'CREATED', payment_source: { card } };
    const orders = payPalOrders(async ({ method }) =>
      method === 'get' ? checked : authorized
    );
    assert.deepEqual(
      await orders.authorizeApproved('K', 'O'),
      { status },
      `${liability_shift} ${enrollment_status}`
    );
  }
});
