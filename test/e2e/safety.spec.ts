import { SPOTS } from '../../dev/demo/spots';
import { newDriver, newPassenger } from '../support/people';
import { addContact, textsTo } from '../support/safety';
import { expect } from './support/fixtures';
import { handedToPhone, shows, test, urlIn } from './support/watching';

test('she turns the PIN on at Confirm, calls through the relay, and the PIN stays on', async ({
  app,
  page,
  server,
}) => {
  await app.openSignedIn();
  await app.reachConfirm();
  const toggle = page.getByRole('switch', { name: /^Boarding PIN/ });
  await toggle.click();
  const driver = await newDriver(server);
  await app.press('Request');
  const id = await driver.driveTo('driver_arrived');

  await app.press('Call driver');
  expect(await handedToPhone(page)).toBe(
    `tel:${server.environment.RELAY_PHONE}`
  );
  const pin = await app.text(/^\d \d \d \d$/).innerText();
  await driver.call('startTrip', { id, pin });
  await driver.call('completeTrip', { id });
  await app.press('Not now');
  await app.reachConfirm();
  await expect(toggle).toBeChecked();
});

test('with no data, even after reopening, she has the plate, the PIN and Emergency', async ({
  app,
  page,
  ride,
  newWatcher,
  server,
}) => {
  let online = true;
  await page.route(/\/(api|health)\b/, (route) =>
    online ? route.continue() : route.abort()
  );
  await page.routeWebSocket(/live/, (socket) =>
    online ? socket.connectToServer() : socket.close()
  );
  const ana = await newPassenger(server);
  const mother = await addContact(ana);
  await ana.call('saveSafety', { boardingPin: true });
  const { id, driver, trip, alerts } = await ride('driver_arrived', ana);
  const { boardingPin } = await trip();
  await page.waitForFunction(() =>
    ['standby-link', 'Mamá'].every((kept) =>
      localStorage['ohtli.cache']?.includes(kept)
    )
  );

  online = false;
  await page.reload();
  for (const shown of ['A12-BCD', 'Rocío', [...boardingPin].join(' ')])
    await app.sees(shown);
  await app.press('Emergency');
  expect(await handedToPhone(page)).toBe('tel:911');
  await app.sees("Your alert hasn't reached Ohtli yet");
  await app.press(/^Mamá/);
  const draft = await handedToPhone(page);
  expect(draft).toContain(`sms:${mother.phone}?body=I need help.`);
  expect(draft).toContain("plate A12-BCD. I'm at 19.41840, -99.16010.");
  const watcher = await newWatcher();
  await watcher.goto(urlIn(draft));
  await shows(watcher, 'A12-BCD');

  await page.reload();
  await app.sees("Your alert hasn't reached Ohtli yet");
  expect(await alerts()).toEqual([]);
  online = true;
  await app.sees('Ohtli has your alert');
  expect(await alerts()).toHaveLength(1);
  expect(await textsTo(server, mother.phone)).toHaveLength(1);

  await driver.call('startTrip', { id, pin: boardingPin });
  await driver.call('completeTrip', { id });
  await app.sees('Trip complete');
  await app.sees('Ohtli has your alert');
  await shows(watcher, 'Ana asked for help');
  await expect(watcher.locator('.map-me')).toBeAttached();
  const { endedAt } = await trip();
  await expect
    .poll(async () => (await alerts())[0].passengerPosition.at.getTime())
    .toBeGreaterThan(Date.parse(endedAt));
});

test('a check-in finds her on any screen, and leads to help', async ({
  app,
  page,
  ride,
  server,
}) => {
  const { driver, alerts } = await ride('in_progress');
  await app.press('Back');
  await driver.moveTo(SPOTS.roma);
  await server.advance(8 * 60);
  await driver.moveTo(SPOTS.roma);

  await app.sees(/^Your car has been stopped/);
  await app.press('I need help: call 911');
  expect(await handedToPhone(page)).toBe('tel:911');
  await app.sees('Ohtli has your alert');
  await expect(app.button('All OK')).toBeHidden();
  expect(await alerts()).toMatchObject([{ kind: 'emergency' }]);
});

test('a notice about her trip opens it', async ({ app, page, ride }) => {
  const { id, driver } = await ride('driver_assigned');
  await app.press('Back');
  await expect(app.button('Emergency')).toBeHidden();
  await driver.call('arriveAtPickup', { id });
  await page.getByRole('alert').getByRole('button').dispatchEvent('click');
  await expect(app.button('Emergency')).toBeVisible();
});
