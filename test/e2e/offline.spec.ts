import type { Page } from '@playwright/test';
import { DAY_S, WAITS } from '@ohtli/contract';
import { cancelRide, completeRide } from '../support/history';
import { latestCode, newPassenger } from '../support/people';
import { expect, test } from './support/fixtures';

// A phone has the app's own files and another map, so only these are cut.
const SERVER = /\/(api\/v1|health)\b/;

const stored = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));
const savedOnThePhone = (page: Page, words: string) =>
  expect.poll(() => stored(page)).toContain(words);

test('Acceptance check 11: Offline history', async ({
  app,
  context,
  page,
  server,
}) => {
  const passenger = await newPassenger(server);
  const { id } = await completeRide(server, passenger);
  await app.openSignedIn({ passenger });
  await savedOnThePhone(page, id);

  await context.setOffline(true);
  await app.sees("You're offline");
  await expect(app.button('Request')).toBeDisabled();
  await app.openTab('Trips');
  await app.sees('This is what was last saved on your phone.');
  await expect(app.button(/Completed.*Bellas Artes/)).toBeVisible();

  await cancelRide(passenger, 'Mercado Medellín');
  await context.setOffline(false);
  await expect(app.button(/Cancelled.*Mercado Medellín/)).toBeVisible();
  await expect(app.text("You're offline")).toHaveCount(0);
});

const OUTAGES = {
  'no network': (route) => route.abort('internetdisconnected'),
  "only a proxy's error page": (route) =>
    route.fulfill({
      status: 502,
      contentType: 'text/html',
      body: '<h1>Bad Gateway</h1>',
    }),
};
for (const [outage, answer] of Object.entries(OUTAGES)) {
  test(`a cold start with ${outage} shows her trips and their receipts`, async ({
    app,
    page,
    server,
  }) => {
    const passenger = await newPassenger(server);
    const { id, co2OffsetKg } = await completeRide(server, passenger);
    await app.openSignedIn({ passenger });
    await savedOnThePhone(page, id);

    await page.route(SERVER, answer);
    await page.clock.setSystemTime(Date.now() + 3 * DAY_S * 1000);
    // The second start has only what the first saved after its refreshes failed.
    await page.reload();
    await savedOnThePhone(page, String.raw`\"status\":\"error\"`);
    await page.reload();
    await expect(app.button('Request')).toBeDisabled();
    await app.openTab('Trips');
    await app.press(/Completed/);
    await app.sees(`${co2OffsetKg.toFixed(2)} kg`);
    await expect(app.button('Ride again')).toBeDisabled();

    await page.unroute(SERVER);
    await expect(app.button('Ride again')).toBeEnabled();
    await expect(page.locator('.map-route')).toBeVisible();
  });
}

test('signing out leaves nothing of hers for the next account', async ({
  app,
  page,
  server,
}) => {
  const ana = await newPassenger(server);
  const eva = await newPassenger(server, { name: 'Eva Luna' });
  const { id } = await cancelRide(ana, 'Clínica Quetzal');
  await server.advance(WAITS.codeResend);
  await app.openSignedIn({ passenger: ana });
  await savedOnThePhone(page, id);

  await app.openTab('Account');
  await app.press('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await app.field('Your mobile number').fill(eva.phone);
  await app.press('Send code');
  await app.sees('Enter your code');
  for (const value of [ana.id, ana.token, ana.name, 'Quetzal'])
    expect(await stored(page)).not.toContain(value);

  await page.route(/\/api\/v1\/trips/, OUTAGES['no network']);
  await app.field('6-digit code').fill(latestCode(server, eva.phone));
  await app.openTab('Trips');
  await expect(app.button('Retry')).toBeVisible();
  await expect(page.getByText('Clínica Quetzal')).toHaveCount(0);
});

test('a cache that another account left behind is never opened', async ({
  app,
  page,
  server,
}) => {
  const ana = await newPassenger(server);
  const { id } = await cancelRide(ana, 'Clínica Quetzal');
  await app.openSignedIn({ passenger: ana });
  await savedOnThePhone(page, id);

  await page.route(/\/api\/v1/, OUTAGES['no network']);
  await app.openSignedIn();
  await expect(app.button('Retry')).toBeVisible();
  expect(await stored(page)).not.toContain('Quetzal');
});
