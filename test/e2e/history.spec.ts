import { addSeconds, DAY_S, LIMITS, WAITS } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { cancelRide, completeRide } from '../support/history';
import { newPassenger } from '../support/people';
import { expect, test } from './support/fixtures';

test('history totals her completed trips, and pages as she scrolls', async ({
  app,
  page,
  server,
}) => {
  const passenger = await newPassenger(server);
  const rides = [
    await completeRide(server, passenger),
    await completeRide(server, passenger, { dropoff: SPOTS.zocalo }),
  ];
  for (let n = 1; n <= LIMITS.pageSize; n += 1)
    await cancelRide(passenger, `Parada ${n}`);
  await app.openSignedIn({ passenger });
  await app.openTab('Trips');

  const kg =
    Math.round((rides[0].co2OffsetKg + rides[1].co2OffsetKg) * 10) / 10;
  await app.sees(/^2trips$/);
  await app.sees(`${kg} kg`);
  await app.button(/Cancelled.*Parada 20$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.button(/Completed.*Bellas Artes$/)).toBeVisible({
      timeout: 300,
    });
  }).toPass();
});

test('from a past trip she rates it, and rides again', async ({
  app,
  page,
  server,
}) => {
  const passenger = await newPassenger(server);
  const { id, co2OffsetKg } = await completeRide(server, passenger);
  await app.openSignedIn({ passenger });
  await app.openTab('Trips');
  await app.press(/Completed/);
  await app.sees(`${co2OffsetKg.toFixed(2)} kg`);
  await expect(page.locator('.map-route')).toBeVisible();

  await app.choice('4 stars').click();
  await app.press('Send rating');
  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();
  expect((await passenger.call('getTrip', { id })).rating).toBe(4);

  await app.press('Ride again');
  await expect(app.button(/^Continue · /)).toBeVisible();
});

test('after seven days a trip no longer asks for a rating', async ({
  app,
  server,
}) => {
  const passenger = await newPassenger(server);
  await completeRide(server, passenger);
  await server.advance(WAITS.rating + 1);
  await app.openSignedIn({ passenger });
  await app.openTab('Trips');
  await app.press(/Completed/);
  await expect(app.button('Ride again')).toBeVisible();
  await expect(app.button('Send rating')).toBeHidden();
});

test('bookings are listed soonest first, and one that she cancels joins her history', async ({
  app,
  server,
}) => {
  const passenger = await newPassenger(server);
  for (const days of [1, 3, 2]) {
    await passenger.request({
      dropoff: { ...SPOTS.angel, address: `Cita ${days}` },
      scheduledFor: addSeconds(
        server.ctx.clock.now(),
        days * DAY_S
      ).toISOString(),
    });
  }
  await app.openSignedIn({ passenger });
  await app.openTab('Trips');
  await app.sees('No trips yet');
  await app.openTab('Scheduled');

  for (const days of [1, 2, 3]) {
    await app.button('Cancel booking').first().click();
    await app.press('Cancel for free');
    await expect(app.button('Cancel booking')).toHaveCount(3 - days);
    await app.openTab('History');
    await expect(
      app.button(new RegExp(`Cancelled.*Cita ${days}`))
    ).toBeVisible();
    await app.openTab('Scheduled');
  }
  await app.sees('No scheduled trips');
});
