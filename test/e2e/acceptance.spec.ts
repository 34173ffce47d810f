import { RoutePath } from '@ohtli/contract';
import { SPOTS } from '../../dev/demo/spots';
import { refusal } from '../support/assertions';
import { newDriver } from '../support/people';
import { expect, test } from './support/fixtures';

const tripsOf = async (her) => (await her.call('listTrips')).data;

test('Acceptance check 1: Fare on Ride options', async ({ app, page }) => {
  const ana = await app.openSignedIn({ location: 'guadalajara' });
  const quoted = page.waitForResponse('**/quotes');
  await app.chooseDestination('minerva', /Minerva/);
  const { distanceM, durationS } = (await (await quoted).json()).data.route;

  // Guadalajara's van is inactive, and its other types are not Mexico City's.
  const types = await ana.call('listVehicleTypes', SPOTS.guadalajara);
  const fares = types.map(({ baseFare, perKm, perMin, minFare }) =>
    Math.round(
      Math.max(
        minFare,
        baseFare + (perKm * distanceM) / 1000 + (perMin * durationS) / 60
      ) / 100
    )
  );
  await expect(page.getByRole('radio')).toHaveText([
    new RegExp(`^Car.*\\$${fares[0]}No cars nearby.*Carbon neutral`),
    new RegExp(`^Executive.*\\$${fares[1]}No cars nearby.*Carbon neutral`),
  ]);
});

test('Acceptance check 2: Outside service area', async ({ app }) => {
  await app.openSignedIn({ location: 'puebla' });
  await app.sees('Not available here yet');
  await expect(app.button('Request')).toBeDisabled();
});

test('Acceptance check 3: Expired quote', async ({ app, server }) => {
  const ana = await app.openSignedIn();
  await app.reachConfirm();
  await server.advance(6 * 60);
  await app.press('Request');

  await app.sees('New fare');
  expect(await tripsOf(ana)).toEqual([]);
  await app.press(/^Request for \$\d+$/);
  await app.sees('Finding your driver');
});

test('Acceptance check 5: Driver assigned', async ({ app, page, server }) => {
  await app.openSignedIn();
  await app.requestRide();
  await app.sees('Finding your driver');
  // With no request getting through, only the live feed can be this prompt.
  await page.route('**/api/v1/trips/**', () => {});

  const driver = await newDriver(server, { at: SPOTS.angel });
  const { leg } = await driver.accept();
  for (const shown of [
    'Rocío Hernández',
    /^Car · Nissan Versa/,
    'A12-BCD',
    /km from/,
  ])
    await app.sees(shown);

  const car = page.locator('.map-car').filter({ visible: true });
  const before = await car.boundingBox();
  await driver.moveTo(new RoutePath(leg.polyline).at(leg.distanceM - 300));
  await app.sees(/^(290|300|310) m from/);
  await expect.poll(() => car.boundingBox()).not.toEqual(before);
});

test('Acceptance check 6: No driver found', async ({ app, server }) => {
  const ana = await app.openSignedIn();
  await app.requestRide();
  await server.advance(3 * 60);

  await app.sees('No drivers available');
  await app.press('Retry');
  await expect(app.button(/^Continue · \$\d+/)).toBeEnabled();
  expect(await tripsOf(ana)).toMatchObject([{ status: 'no_driver' }]);
});

test.describe('from a phone set to Madrid', () => {
  test.use({ timezoneId: 'Europe/Madrid' });

  test('Acceptance check 9: Booking window', async ({ app, page, server }) => {
    const inMexicoCity = (minutes) =>
      new Date(
        +server.ctx.clock.now() + (minutes - 6 * 60) * 60_000
      ).toISOString();
    const ana = await app.openSignedIn();
    await app.chooseDestination();
    await app.press('Schedule: choose when');
    await app.sees("not your phone's (Madrid)");

    await page.getByLabel('Day and time').fill(inMexicoCity(10).slice(0, 16));
    await app.sees('Book at least 30 minutes and at most 7 days ahead.');
    await expect(app.button('Schedule')).toBeDisabled();

    const day = inMexicoCity(2 * 24 * 60).slice(0, 10);
    await page.getByLabel('Day and time').fill(`${day}T08:00`);
    await app.press('Schedule');
    await app.press(/^Continue · /);
    await app.press('Request');

    await expect(
      page.getByRole('tab', { name: 'Scheduled', selected: true })
    ).toBeVisible();
    await app.sees(/8:00\sa\.m\./);
    expect(await tripsOf(ana)).toMatchObject([
      { status: 'scheduled', scheduledFor: `${day}T14:00:00.000Z` },
    ]);
  });
});

test('Acceptance check 10: Parcel details', async ({ app }) => {
  const ana = await app.openSignedIn();
  await app.chooseDestination();
  await app.choice(/^Parcel/).click();
  await app.press(/^Continue · /);

  await expect(app.text('This is required')).toHaveCount(2);
  await expect(app.button('Request')).toBeHidden();
  expect(await tripsOf(ana)).toEqual([]);

  await app.field("Recipient's name").fill('Luz');
  await app.field("Recipient's mobile number").fill('55 1234 5678');
  await app.press(/^Continue · /);
  await app.sees('Package for Luz');
  await app.press('Request');
  await app.sees('Finding your driver');
  expect(await tripsOf(ana)).toMatchObject([
    { parcelRecipientPhone: '+525512345678' },
  ]);
});

test('Acceptance check 12: Rating and receipt', async ({
  app,
  page,
  server,
}) => {
  const ana = await app.openSignedIn();
  await app.requestRide();
  const id = await (await newDriver(server)).driveTo('completed');

  await app.choice('4 stars').click();
  await app.press('Send rating');
  await app.sees('Thanks for your rating.');
  const trip = await ana.call('getTrip', { id });
  expect(trip.rating).toBe(4);
  await refusal(ana.call('rateTrip', { id, rating: 1 }), 'already_rated');

  await page.getByRole('tab', { name: 'Trips' }).click();
  await app.press(/Completed/);
  await app.sees('Receipt');
  await app.sees(`${trip.co2OffsetKg.toFixed(2)} kg`);
  await expect(app.button('Send rating')).toBeHidden();
});
