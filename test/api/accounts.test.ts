import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SOCKET_REJECTED } from '@ohtli/contract';
import { refusal } from '../support/assertions';
import {
  clientOf,
  latestCode,
  newPassenger,
  newPhone,
} from '../support/people';
import { openFeed } from '../support/socket';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const anyone = clientOf(server);

async function textedCode(phone = newPhone()) {
  await anyone('requestCode', { phone });
  const code = latestCode(server, phone);
  return {
    phone,
    code,
    wrong: { phone, code: code === '000000' ? '000001' : '000000' },
  };
}

test('a code signs her in once, to an account with cash and transfer', async () => {
  const sent = await textedCode();
  const { token, user } = await anyone('verifyCode', sent);
  assert.deepEqual([user.phone, user.name], [sent.phone, '']);
  const methods = await clientOf(server, token)('listPaymentMethods');
  assert.deepEqual(
    methods.map(({ kind }) => kind),
    ['cash', 'transfer']
  );
  await refusal(anyone('verifyCode', sent), 'code_expired');
});

test('a code allows five tries, however fast they come', async () => {
  const sent = await textedCode();
  const tries = await Promise.all(
    Array.from({ length: 12 }, () =>
      anyone('verifyCode', sent.wrong).catch(({ code }) => code)
    )
  );
  assert.equal(tries.filter((code) => code === 'code_wrong').length, 5);
  await refusal(anyone('verifyCode', sent), 'code_expired');
});

test('a code lasts five minutes', async () => {
  const sent = await textedCode();
  await server.advance(301);
  await refusal(anyone('verifyCode', sent), 'code_expired');
});

test('a phone gets a code every 30 seconds, and five an hour', async () => {
  const { phone } = await textedCode();
  await refusal(anyone('requestCode', { phone }), 'code_too_soon');
  for (let more = 0; more < 4; more++) {
    await server.advance(30);
    await textedCode(phone);
  }
  await server.advance(30);
  await refusal(anyone('requestCode', { phone }), 'too_many_codes');
  await server.advance(3600);
  await textedCode(phone);
});

test('a text that could not be sent costs her no wait', async (t) => {
  const phone = newPhone();
  t.mock.method(server.sms, 'send', () => Promise.reject(new Error('down')), {
    times: 1,
  });
  t.mock.method(server.ctx.log, 'error', () => {});
  await refusal(anyone('requestCode', { phone }), 'text_not_sent');
  assert.ok((await anyone('verifyCode', await textedCode(phone))).token);
});

test('a new sign-in, however the phone is spelt, ends her other token and its socket', async () => {
  const stolen = await newPassenger(server);
  const feed = await openFeed(server, 'passenger', stolen.token);
  await feed.heard('ready');

  await server.advance(30);
  const phone = `044 ${stolen.phone.slice(3)}`;
  await anyone('requestCode', { phone });
  const { user } = await anyone('verifyCode', {
    phone,
    code: latestCode(server, stolen.phone),
  });

  assert.equal(user.id, stolen.id);
  assert.equal(await feed.closed, SOCKET_REJECTED);
  await refusal(stolen.call('getProfile'), 'unauthorized');
});

test('signing out ends the token', async () => {
  const ana = await newPassenger(server);
  await ana.call('signOut');
  await refusal(ana.call('getProfile'), 'unauthorized');
});

test('a change to her profile leaves the other fields alone', async () => {
  const ana = await newPassenger(server);
  await ana.call('saveProfile', {
    email: ' Ana@Example.MX ',
    musicPreference: 'jazz',
  });
  await ana.call('saveProfile', {});
  const saved = await ana.call('getProfile');
  assert.deepEqual(
    [saved.name, saved.email, saved.musicPreference],
    ['Ana Torres', 'ana@example.mx', 'jazz']
  );
  assert.equal((await ana.call('saveProfile', { email: '' })).email, null);
});

test('she keeps up to five emergency contacts', async () => {
  const ana = await newPassenger(server);
  const add = () => ana.call('addContact', { name: 'Mamá', phone: newPhone() });
  const [first] = await Promise.all(Array.from({ length: 5 }, add));
  await refusal(add(), 'too_many_contacts');

  const renamed = await ana.call('addContact', {
    name: 'Tía',
    phone: first.phone,
  });
  assert.deepEqual(renamed, { ...first, name: 'Tía' });
  await ana.call('removeContact', first);
  assert.equal((await ana.call('listContacts')).length, 4);
});
