import { latestCode, newDriver, newPhone } from '../support/people';
import { expect, test } from './support/fixtures';

/** Stands between the app and its socket, to cut it or to swallow its messages. */
async function tapSocket(page) {
  const tap = { refusing: false, lines: [] };
  await page.routeWebSocket('**/live', (socket) => {
    if (tap.refusing) return socket.close();
    const line = { socket, silent: false };
    socket
      .connectToServer()
      .onMessage((message) => line.silent || socket.send(message));
    tap.lines.push(line);
  });
  return tap;
}

async function withDriverComing(app) {
  const ana = await app.openSignedIn();
  await app.requestRide();
  const driver = await newDriver(app.server);
  const { id } = await driver.accept();
  await app.sees('A12-BCD');
  return { ana, driver, id };
}

test('reopening the app returns to the code, the profile and the ride', async ({
  app,
  page,
  server,
}) => {
  const phone = newPhone();
  const mistyped = newPhone();
  await app.open();
  await app.field('Your mobile number').fill(mistyped);
  await app.press('Send code');
  await app.press('Back');
  await expect(app.field('Your mobile number')).toHaveValue(mistyped);
  await app.field('Your mobile number').fill(phone);
  await app.press('Send code');
  await app.sees('Enter your code');
  await page.reload();
  await app.field('6-digit code').fill(latestCode(server, phone));
  await app.sees('Set up your profile');
  await page.reload();
  await app.field('Name').fill('Ana');
  await app.press('Save and continue');

  await app.requestRide();
  await (await newDriver(server)).driveTo('in_progress');
  await page.reload();
  await app.sees(/min to go/);
});

test('a cut socket keeps the last state on screen, and catches up afterwards', async ({
  app,
  page,
}) => {
  const tap = await tapSocket(page);
  const { driver, id } = await withDriverComing(app);
  await page.route('**/api/v1/**', (route) => route.abort());
  tap.refusing = true;
  await tap.lines.at(-1).socket.close();
  await driver.call('arriveAtPickup', { id });

  await app.sees('Reconnecting…');
  await app.sees(/^Arriving in/);
  tap.refusing = false;
  await app.sees('Your driver is here');
});

test('a socket that goes silent is replaced within ten seconds', async ({
  app,
  page,
}) => {
  await page.clock.install();
  const tap = await tapSocket(page);
  const { driver, id } = await withDriverComing(app);
  // From here the page's time passes only as the test says.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  for (const line of tap.lines) line.silent = true;
  await driver.call('arriveAtPickup', { id });

  await page.clock.runFor(9000);
  await expect.poll(() => tap.lines.at(-1).silent).toBe(false);
  await page.clock.resume();
  await app.sees('Your driver is here');
});

test('Cancel while offline says that the trip is not cancelled', async ({
  app,
  context,
}) => {
  const { ana, id } = await withDriverComing(app);
  await app.press('Cancel');
  await context.setOffline(true);
  await app.press('Cancel for free');
  await app.sees('your trip is not cancelled');
  expect((await ana.call('getTrip', { id })).status).toBe('driver_assigned');

  await context.setOffline(false);
  await app.press('Cancel for free');
  await app.sees('Cancelled at no cost.');
});

test('a request whose reply was lost leads to its one trip', async ({
  app,
  page,
}) => {
  const ana = await app.openSignedIn();
  await app.reachConfirm();
  await page.route('**/api/v1/trips', (route) =>
    route.fetch().then(() => route.abort())
  );
  await app.press('Request');
  await app.sees('Finding your driver');
  expect((await ana.call('listTrips')).data).toHaveLength(1);
});

for (const location of ['denied', 'silent', 'puebla']) {
  test(`with her location ${location}, she types a pickup and rides`, async ({
    app,
    page,
  }) => {
    await app.openSignedIn({ location });
    await app.press('Enter a pickup');
    await app.field('Pickup').fill('angel de la independencia');
    await app
      .button(/^Ángel de la Independencia/)
      .first()
      .click();
    await app.field('Destination').fill('palacio bellas artes');
    await app
      .button(/^Palacio de Bellas Artes/)
      .first()
      .click();
    await app.press(/^Continue · /);
    await app.press('Request');
    await app.sees('Finding your driver');
    if (location !== 'puebla')
      await expect(page.locator('.map-me')).toHaveCount(0);
  });
}

test('a phone that wrongly says it is offline can still ride', async ({
  app,
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false })
  );
  await withDriverComing(app);
  await expect(app.text("You're offline")).toHaveCount(0);
});

test('a phone whose clock is an hour ahead still has its free two minutes', async ({
  app,
  page,
  server,
}) => {
  await page.clock.install({ time: +server.ctx.clock.now() + 3_600_000 });
  await withDriverComing(app);
  await app.press('Cancel');
  await app.sees(/free for another [012]:\d\d/);
});

test('she drops a pin on the map, and it is named for the driver', async ({
  app,
  page,
}) => {
  const ana = await app.openSignedIn();
  await app.press('Where to?');
  await app.press('Choose on the map');
  await expect(app.button('Confirm destination')).toBeEnabled();

  // She starts south of latitude 19.42, and drags the pin well north of it.
  const named = page.waitForResponse('**/places/at?lat=19.4{2,3}*');
  await page.mouse.move(300, 150);
  await page.mouse.down();
  await page.mouse.move(60, 480, { steps: 10 });
  await page.mouse.up();
  const { name } = (await (await named).json()).data;
  await app.sees(name);
  await app.press('Confirm destination');
  await app.press(/^Continue · /);
  await app.press('Request');
  await app.sees('Finding your driver');
  expect((await ana.call('listTrips')).data[0].dropoff.address).toBe(name);
});
