import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints, HOUR_S } from '@ohtli/contract';
import { consoleEndpoints } from '@ohtli/contract/console';
import { TEST_OPERATOR } from '../../dev/demo/operator';
import { refusal } from '../support/assertions';
import { consoleClient, signedInOperator } from '../support/operator';
import { clientOf } from '../support/people';
import { serverForFile } from '../support/suite';

const server = await serverForFile({ PROXY_HOPS: '1' });
const signInFrom = (address: string, login) =>
  consoleClient(server, undefined, { 'X-Forwarded-For': address })(
    'signInOperator',
    login
  );

test("an operator's token opens nothing outside the console", async () => {
  const { token } = await consoleClient(server)(
    'signInOperator',
    TEST_OPERATOR
  );
  for (const name of ['getProfile', 'getShift', 'listAllVehicleTypes']) {
    await refusal(clientOf(server, token)(name), 'unauthorized');
  }
});

test("no console endpoint hides one of the app's behind the same name", () => {
  assert.deepEqual(
    Object.keys(consoleEndpoints).filter((name) => name in endpoints),
    []
  );
});

test('a wrong password and an unknown e-mail get the same answer', async () => {
  for (const change of [
    { password: 'otra' },
    { email: 'nadie@ohtli.example' },
  ]) {
    await refusal(
      signInFrom('192.0.2.1', { ...TEST_OPERATOR, ...change }),
      'wrong_credentials'
    );
  }
  const { operator } = await signInFrom('192.0.2.1', {
    ...TEST_OPERATOR,
    email: ' OPERADOR@Ohtli.example ',
  });
  assert.equal(operator.name, TEST_OPERATOR.name);
});

test('five wrong guesses stop the guesser for a while, and not the operator', async () => {
  const guesses = await Promise.all(
    Array.from({ length: 8 }, (_, nth) =>
      signInFrom('192.0.2.2', {
        ...TEST_OPERATOR,
        password: `guess ${nth}`,
      }).catch(({ code }) => code)
    )
  );
  assert.equal(
    guesses.filter((code) => code === 'wrong_credentials').length,
    5
  );
  await refusal(signInFrom('192.0.2.2', TEST_OPERATOR), 'too_many_passwords');
  assert.ok((await signInFrom('192.0.2.3', TEST_OPERATOR)).token);

  await server.advance(15 * 60);
  assert.ok((await signInFrom('192.0.2.2', TEST_OPERATOR)).token);
});

test('a token ends at sign-out, or after twelve hours', async () => {
  const [left, stayed] = [
    await signedInOperator(server),
    await signedInOperator(server),
  ];
  await left('signOutOperator');
  await refusal(left('listCities'), 'unauthorized');
  await stayed('listCities');
  await server.advance(12 * HOUR_S);
  await refusal(stayed('listCities'), 'unauthorized');
});

test('a colleague is let in, changes the password, and is shut out, all on the record', async () => {
  const marta = await signedInOperator(server);
  const login = await marta('addOperator', {
    name: 'Iván Ruiz',
    email: 'ivan@ohtli.example',
  });
  await refusal(marta('addOperator', login), 'operator_exists');

  const [ivan, elsewhere] = [
    await signedInOperator(server, login),
    await signedInOperator(server, login),
  ];
  const newPassword = 'una contraseña larga';
  await refusal(
    ivan('replacePassword', { password: 'otra', newPassword }),
    'wrong_password'
  );
  await refusal(
    ivan('replacePassword', { ...login, newPassword: 'ñ'.repeat(40) }),
    'invalid_input'
  );
  await ivan('replacePassword', { ...login, newPassword });
  await refusal(elsewhere('listCities'), 'unauthorized');
  const renewed = { ...login, password: newPassword.normalize('NFD') };
  await signedInOperator(server, renewed);

  await refusal(ivan('removeOperator', { id: login.id }), 'own_access');
  await marta('removeOperator', { id: login.id });
  await refusal(ivan('listCities'), 'unauthorized');
  await refusal(signedInOperator(server, renewed), 'wrong_credentials');
  assert.equal((await marta('listOperators')).length, 1);

  const { data: trail } = await marta('listAuditTrail');
  assert.deepEqual(
    trail.map(({ operatorName, action, confirmed }) => [
      operatorName,
      action,
      confirmed,
    ]),
    [
      ['Marta Solís', 'removeOperator', true],
      ['Iván Ruiz', 'replacePassword', true],
      ['Marta Solís', 'addOperator', true],
    ]
  );
  assert.doesNotMatch(
    JSON.stringify(trail),
    new RegExp(`${login.password}|${newPassword}`)
  );
});
