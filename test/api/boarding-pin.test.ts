import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually, refusal } from '../support/assertions';
import { newDriver, newPassenger } from '../support/people';
import { rideAt } from '../support/safety';
import { serverForFile } from '../support/suite';

const server = await serverForFile();

async function passengerWithPin() {
  const ana = await newPassenger(server);
  await ana.call('saveSafety', { boardingPin: true });
  return ana;
}

const otherThan = (pin: string) => (pin === '0000' ? '1111' : '0000');

test("the driver can't start without her PIN, and is never sent it", async () => {
  const { id, driver, trip } = await rideAt(
    server,
    'driver_arrived',
    await passengerWithPin()
  );
  const { boardingPin } = await trip();
  assert.match(boardingPin, /^\d{4}$/);
  const shift = await driver.call('getShift');
  assert.equal(shift.trip.pinRequired, true);
  assert.ok(!JSON.stringify(shift).includes(`"${boardingPin}"`));

  await refusal(driver.call('startTrip', { id }), 'pin_required');
  await refusal(driver.call('completeTrip', { id }), 'wrong_trip_status');
  const pin = otherThan(boardingPin);
  const { body } = await refusal(
    driver.call('startTrip', { id, pin }),
    'pin_wrong'
  );
  assert.equal(body.triesLeft, 4);
  await driver.call('startTrip', { id, pin: [...boardingPin].join(' ') });
  assert.equal((await trip()).status, 'in_progress');
});

test("five wrong guesses, even all at once, are the driver's cancellation", async () => {
  const { id, driver, trip } = await rideAt(
    server,
    'driver_arrived',
    await passengerWithPin()
  );
  const pin = otherThan((await trip()).boardingPin);
  const guesses = await Promise.all(
    Array.from({ length: 8 }, () =>
      driver.call('startTrip', { id, pin }).catch(({ code }) => code)
    )
  );
  assert.equal(guesses.filter((code) => code === 'pin_wrong').length, 5);
  const { status, driverCancellations, boardingPin } = await trip();
  assert.deepEqual([status, driverCancellations], ['searching', 1]);

  const next = await newDriver(server);
  await next.driveTo('driver_arrived');
  const guess = next.call('startTrip', { id, pin: otherThan(boardingPin) });
  assert.equal((await refusal(guess, 'pin_wrong')).body.triesLeft, 4);
});

test('her choice holds for the trip that she is waiting for', async () => {
  const { id, ana, driver, trip } = await rideAt(server, 'driver_arrived');
  assert.equal((await trip()).boardingPin, null);
  await ana.call('saveSafety', { boardingPin: true });
  await refusal(driver.call('startTrip', { id }), 'pin_required');
  assert.equal(
    (await ana.call('saveSafety', { autoShare: 'night' })).boardingPin,
    true
  );

  await ana.call('saveSafety', { boardingPin: false });
  await driver.call('startTrip', { id });
});

test('a simulated driver is told the PIN', async () => {
  await server.fleet.command({ mode: 'drive', speed: 1000 });
  const ana = await passengerWithPin();
  const { id, boardingPin } = await ana.request();
  assert.ok(boardingPin);
  await eventually(
    async () => (await ana.call('getTrip', { id })).inProgressAt
  );
});
