import { latestCode, newPhone } from '../support/people';
import { expect, test } from './support/fixtures';

test('a newcomer signs up, rides with the simulated fleet and rates the trip', async ({
  app,
  page,
  server,
}) => {
  const failedRequests = [];
  page.on(
    'response',
    (response) =>
      response.status() >= 400 && failedRequests.push(response.url())
  );
  await server.fleet.command({ mode: 'hold' });
  const phone = newPhone();

  await page.goto(server.url);
  await app.field('Your mobile number').fill(phone.slice(3));
  await app.press('Send code');
  await app.sees('Enter your code');
  await app.field('6-digit code').fill(latestCode(server, phone));

  await app.field('Name').fill('Ana Torres');
  await app.press('Add a contact');
  await app.field("Contact's name").fill('Mamá');
  await app.field("Contact's mobile number").fill('044 55 1234 5678');
  await app.press('Save');
  await app.sees('+52 55 1234 5678');
  await app.press('Save and continue');

  await expect(page.locator('.map-car').first()).toBeAttached();
  await app.requestRide();
  await app.sees(/^Arriving in/);
  // She moves with the car, and Home lies under the trip's screen.
  const askedOnTheWay = [];
  page.on('request', (request) => askedOnTheWay.push(request.url()));
  await server.fleet.command({ mode: 'drive', speed: 200 });
  await app.sees('Trip complete');
  expect(askedOnTheWay.filter((url) => url.includes('lat='))).toEqual([]);

  await app.choice('5 stars').click();
  await app.press('Send rating');
  await app.sees('Where to?');
  await expect(app.button('Palacio de Bellas Artes')).toBeVisible();
  expect(failedRequests).toEqual([]);
});
