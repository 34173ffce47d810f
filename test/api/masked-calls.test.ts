import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPassenger } from '../support/people';
import { rideAt } from '../support/safety';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { RELAY_PHONE, EXCHANGE_KEY } = server.environment;

const tenDigits = (phone: string) => phone.slice(-10);

const ask = (form: object, login = `exchange:${EXCHANGE_KEY}`) =>
  fetch(`${server.url}/api/v1/exchange/calls`, {
    method: 'POST',
    headers: { Authorization: `Basic ${btoa(login)}` },
    body: new URLSearchParams({ called: tenDigits(RELAY_PHONE), ...form }),
  });

const connect = async (caller: string, form = {}) =>
  (await ask({ caller, ...form })).text();

test('the exchange connects her and her driver, only while the trip is live', async () => {
  const { id, ana, driver, trip } = await rideAt(server, 'in_progress');
  assert.equal((await ana.call('getSafety')).relayPhone, RELAY_PHONE);
  assert.equal(await connect(tenDigits(ana.phone)), tenDigits(driver.phone));
  assert.equal(
    await connect(`521${tenDigits(driver.phone)}`),
    tenDigits(ana.phone)
  );
  assert.equal(await connect(ana.phone, { called: '5511112222' }), '');

  assert.ok(!JSON.stringify(await trip()).includes(tenDigits(driver.phone)));
  assert.ok(
    !JSON.stringify(await driver.call('getShift')).includes(
      tenDigits(ana.phone)
    )
  );

  await driver.call('completeTrip', { id });
  assert.deepEqual(
    [await connect(ana.phone), await connect(driver.phone)],
    ['', '']
  );
});

test('a driver who left the trip, a stranger and a withheld number reach no one', async () => {
  const { id, driver } = await rideAt(server, 'driver_assigned');
  await driver.call('abandonTrip', { id });
  for (const caller of [driver.phone, '5511112222', 'anonymous', ''])
    assert.equal(await connect(caller), '');
});

test("a visitor's foreign phone works both ways", async () => {
  const visitor = await newPassenger(server, { phone: '+14155552671' });
  const { driver } = await rideAt(server, 'driver_assigned', visitor);
  assert.equal(await connect('14155552671'), tenDigits(driver.phone));
  assert.equal(await connect(driver.phone), '0014155552671');
});

test('only the exchange may ask', async () => {
  const { ana } = await rideAt(server, 'driver_assigned');
  for (const login of [
    '',
    'exchange:wrong',
    `exchange:${server.environment.PARTNER_KEY}`,
  ])
    assert.equal((await ask({ caller: ana.phone }, login)).status, 401);
});
