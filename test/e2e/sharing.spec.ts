import { SPOTS } from '../../dev/demo/spots';
import { newPassenger } from '../support/people';
import { addContact, rideAt, textsTo } from '../support/safety';
import { expect } from './support/fixtures';
import { handedToPhone, shows, test, urlIn } from './support/watching';

test('acceptance 7: a link shows the ride with no sign-in, then "Trip ended"', async ({
  app,
  page,
  ride,
  newWatcher,
  server,
}) => {
  const { id, driver } = await ride('in_progress');
  await app.press('Share trip');
  await app.press('Share link');
  const watcher = await newWatcher();
  await watcher.goto(urlIn(await handedToPhone(page)));
  await shows(watcher, 'A12-BCD');
  await expect(watcher.locator('.map-car')).toBeVisible();
  await app.sees(/· Opened/);
  await app.press('Back');

  await driver.moveTo(SPOTS.bellasArtes);
  await expect(watcher.getByRole('heading')).toHaveText('On the way · 1 min');
  await shows(watcher, /^Live · \d+ s ago/);

  await watcher
    .getByRole('button', { name: 'Ask if everything is OK' })
    .click();
  await shows(watcher, 'No answer yet');
  await app.sees('Someone following your trip is asking.');
  await app.press('All OK');
  await shows(watcher, 'Answered “All OK”');

  await driver.call('completeTrip', { id });
  await shows(watcher, 'The driver ended the trip');
  await shows(watcher, 'Ana has not yet confirmed arriving');
  await expect(app.button('I arrived safely')).toBeVisible();
  await server.advance(300);
  await shows(watcher, 'We are still waiting for Ana');
  // The reminder brings her back to a closed app, which opens at Home.
  await page.reload();
  await app.press('I arrived safely');
  await shows(watcher, 'Ana confirmed arriving');

  await server.advance(3300);
  await expect(watcher.getByRole('heading')).toHaveText('Trip ended');
  await watcher.reload();
  await expect(watcher.getByRole('heading')).toHaveText('Trip ended');
});

test('she copies a link, texts her contacts, and revokes one link alone', async ({
  app,
  page,
  context,
  ride,
  newWatcher,
  server,
}) => {
  const ana = await newPassenger(server);
  await addContact(ana);
  const luis = await addContact(ana, 'Luis');
  await ride('driver_assigned', ana);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.press('Share trip');
  await app.press('Copy link');
  await app.sees('Link copied');
  const copied = await page.evaluate(() => navigator.clipboard.readText());

  await app.press('Send to all');
  await expect(app.text(/^Sent$/)).toHaveCount(2);
  const watcher = await newWatcher();
  await watcher.goto(urlIn((await textsTo(server, luis.phone))[0]));
  await shows(watcher, 'A12-BCD');

  await app.press('Revoke: Luis');
  await expect(watcher.getByRole('heading')).toHaveText(
    'This link is unavailable'
  );
  await expect(watcher.getByText('A12-BCD')).toBeHidden();
  await expect(app.button('Send to Luis')).toBeVisible();
  await watcher.goto(copied);
  await shows(watcher, 'A12-BCD');
});

test('she chooses automatic sharing, and her next ride reaches that contact', async ({
  app,
  page,
  server,
}) => {
  const ana = await newPassenger(server);
  const [mother, luis] = [await addContact(ana), await addContact(ana, 'Luis')];
  await app.openSignedIn({ passenger: ana });
  await page.getByRole('tab', { name: 'Account' }).click();
  await app.press('Safety');
  await expect(app.choice('Never')).toBeChecked();
  await app.choice('Always').click();
  await app.sees(/^Choose at least one contact/);
  await page.getByRole('switch', { name: /^Mamá/ }).click();
  await expect
    .poll(() => ana.call('getSafety'))
    .toMatchObject({ autoShare: 'always', autoShareContactIds: [mother.id] });

  await rideAt(server, 'driver_assigned', ana);
  expect(await textsTo(server, mother.phone)).toHaveLength(1);
  expect(await textsTo(server, luis.phone)).toEqual([]);
});
