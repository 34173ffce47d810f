import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../dev/stand-ins/server/api-client';
import { refusal } from '../support/assertions';
import { newPassenger } from '../support/people';
import { openFeed } from '../support/socket';
import { serverForFile } from '../support/suite';

const server = await serverForFile({ REQUESTS_PER_MINUTE: '20' });

async function post(body) {
  const response = await fetch(`${server.url}/api/v1/sign-in/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  return { status: response.status, ...(await response.json()).error };
}

test("a refusal names the field, in the caller's language", async () => {
  const ask = (language) =>
    refusal(
      apiClient(
        server.url,
        undefined,
        language
      )('requestCode', { phone: '1234 5678' }),
      'invalid_input'
    );
  assert.match((await ask('es-MX')).body.fields.phone, /10 dígitos/);
  assert.match((await ask('en-GB,en;q=0.9')).body.fields.phone, /10 digits/);
  assert.match((await ask('fr')).body.fields.phone, /10 dígitos/);
});

test('an unreadable or oversized body is refused, with the limit named', async () => {
  assert.equal((await post('{"phone":')).code, 'unreadable_request');
  const { status, message } = await post(
    JSON.stringify({ phone: 'x'.repeat(70_000) })
  );
  assert.equal(status, 413);
  assert.match(message, /64 KB/);
});

test("one account's flood doesn't limit another behind the same address", async () => {
  const [noisy, quiet] = [
    await newPassenger(server),
    await newPassenger(server),
  ];
  for (let more = 0; more < 19; more++) await noisy.call('getProfile');
  const { body } = await refusal(noisy.call('getProfile'), 'too_many_requests');
  assert.match(body.message, /20 requests/);
  assert.equal((await quiet.call('getProfile')).id, quiet.id);
});

test('a socket survives nonsense, and is closed by an oversized message', async () => {
  const feed = await openFeed(
    server,
    'passenger',
    (await newPassenger(server)).token
  );
  feed.socket.send('not JSON');
  assert.equal((await feed.heard('refused')).error.code, 'unreadable_request');
  feed.send({ type: 'ping' });
  await feed.heard('pong');
  feed.socket.send('x'.repeat(17_000));
  assert.equal(await feed.closed, 1009);
});
