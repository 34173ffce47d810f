import axe from 'axe-core';
import { newDriver, newPassenger, newPhone } from '../support/people';
import { rideAt, textsTo } from '../support/safety';
import { expect } from './support/fixtures';
import { shows, test, urlIn } from './support/watching';

test("the page speaks the browser's language, stays private, and needs no map", async ({
  newWatcher,
  server,
}) => {
  const ana = await newPassenger(server, { name: '<b>Ana</b> Torres' });
  const { url, token } = await (
    await rideAt(server, 'in_progress', ana)
  ).share();
  const watcher = await newWatcher({ locale: 'es-MX' });
  const requests = [];
  watcher.on('request', (request) => requests.push(request));
  await watcher.route(/CarMap/, (route) => route.abort());

  const response = await watcher.goto(`${url}.`);
  await shows(watcher, 'Viaje de <b>Ana</b>');
  await shows(watcher, /Llegada estimada/);
  await watcher.unrouteAll();
  await watcher.reload();
  await expect(watcher.locator('.map-car')).toBeVisible();

  expect(response.headers()['x-robots-tag']).toContain('noindex');
  for (const request of requests) {
    expect(new URL(request.url()).port).toBe(new URL(url).port);
    expect(request.headers().referer ?? '').not.toContain(token);
  }
});

test('the page reconnects by itself, and finds that the driver changed', async ({
  newWatcher,
  server,
}) => {
  const { id, driver, share } = await rideAt(server, 'driver_assigned');
  const watcher = await newWatcher();
  await watcher.goto((await share()).url);
  await shows(watcher, 'A12-BCD');

  await watcher.context().setOffline(true);
  await server.restart();
  await shows(watcher, /^Reconnecting…/);
  await shows(watcher, 'A12-BCD');
  await driver.call('abandonTrip', { id });
  await watcher.context().setOffline(false);
  await shows(watcher, 'Finding a driver');
  await (await newDriver(server, { plate: 'Z99-XYZ' })).accept();
  await shows(watcher, 'Z99-XYZ');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a watcher sees what to tell 911 and alerts the operator, in ${colorScheme}`, async ({
    newWatcher,
    server,
  }) => {
    const { share, alerts } = await rideAt(server, 'in_progress');
    const watcher = await newWatcher({
      colorScheme,
      viewport: { width: 360, height: 640 },
    });
    const violations = () =>
      watcher.evaluate(
        `${axe.source}; axe.run().then((result) => result.violations)`
      );
    await watcher.goto((await share()).url);
    await expect(watcher.locator('.map-car')).toBeVisible();
    expect(await violations()).toEqual([]);

    await watcher.getByRole('button', { name: 'Something is wrong' }).click();
    const help = watcher.getByRole('dialog');
    await expect(help).toContainText(
      /A12-BCD.*Nissan Versa gris.*(Orizaba|Obregón)/
    );
    await expect(help.getByRole('link')).toHaveAttribute('href', 'tel:911');
    expect(await violations()).toEqual([]);
    await help.getByRole('button', { name: 'Alert the Ohtli team' }).click();
    await expect(help).toContainText('The Ohtli team has been alerted');
    expect(await alerts()).toMatchObject([{ kind: 'watcher' }]);
  });
}

test("a recipient's page speaks of a package", async ({
  newWatcher,
  server,
}) => {
  const ana = await newPassenger(server);
  const driver = await newDriver(server, { code: 'parcel' });
  const phone = newPhone();
  await ana.request(
    { code: 'parcel' },
    { parcelRecipientName: 'Luis', parcelRecipientPhone: phone }
  );
  const id = await driver.driveTo('in_progress');

  const watcher = await newWatcher();
  await watcher.goto(urlIn((await textsTo(server, phone))[0]));
  await shows(watcher, 'The package is on its way');
  await driver.call('completeTrip', { id });
  await shows(watcher, 'The package arrived');
  await expect(watcher.getByRole('button')).toHaveCount(0);
});
