// The search screen, with the real place index behind it.
import { expect, test } from './support/fixtures';

test('a corner is offered with its neighbourhood and distance, and goes to the driver by name', async ({
  app,
}) => {
  const her = await app.openSignedIn();
  await app.press('Where to?');
  await app.field('Destination').fill('durango esq. orisaba');
  const corner = app.button(/^Durango y Orizaba/);
  await expect(corner).toContainText('Roma Norte, Ciudad de México');
  await expect(corner).toContainText(/\d+\sm/);
  await corner.click();

  await app.press(/^Continue · /);
  await app.press('Request');
  await expect
    .poll(
      async () => (await her.call('listTrips', {})).data[0]?.dropoff.address
    )
    .toBe('Durango y Orizaba');
});

test('a house number that the map lacks is confirmed on the map, and kept', async ({
  app,
  page,
}) => {
  const her = await app.openSignedIn();
  const [guess] = await her.call('searchPlaces', { q: 'durango 250' });
  await app.press('Where to?');
  await app
    .field('Destination')
    .fill('Durango #250, Col. Roma Norte, 06700 CDMX');
  await app
    .button(/^Durango 250/)
    .first()
    .click();
  await expect(app.button('Confirm destination')).toBeEnabled();

  const moved = page.waitForResponse(/places\/at/);
  await page.mouse.move(200, 250);
  await page.mouse.down();
  await page.mouse.move(120, 250, { steps: 8 });
  await page.mouse.up();
  await moved;

  const quoting = page.waitForRequest(/quotes$/);
  await app.press('Confirm destination');
  const { dropoff } = (await quoting).postDataJSON();
  expect(dropoff.address).toBe('Durango 250');
  expect(dropoff.lng).toBeGreaterThan(guess.lng);
});

test('a slow reply to older text never replaces the newer list', async ({
  app,
  page,
}) => {
  await app.openSignedIn();
  await app.press('Where to?');
  const held = [];
  await page.route(/places\?q=zocalo/, (route) => void held.push(route));
  await app.field('Destination').fill('zocalo');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await app.field('Destination').fill('bellas artes');
  await expect(app.button(/^Palacio de Bellas Artes/)).toBeVisible();

  await held[0].continue();
  await (await held[0].request().response()).finished();
  await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle)));
  await expect(app.button(/^Palacio de Bellas Artes/)).toBeVisible();
  await expect(app.button(/Zócalo/)).toHaveCount(0);
});
