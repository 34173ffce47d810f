// What an earlier version saved on the phone opens whole under this one.
import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';

const { savedAt, storage } = JSON.parse(
  readFileSync(new URL('../keepsakes/phone.json', import.meta.url), 'utf8')
);

test('with no network, it shows her ride, her history and her account', async ({
  app,
  page,
}) => {
  await page.route(/\/api\/v1\//, (route) => route.abort());
  await page.routeWebSocket(/\/api\/v1\//, (socket) => socket.close());
  await page.clock.setSystemTime(savedAt);
  await app.open({ storage });

  await app.sees('A12-BCD');
  await expect(app.button('Emergency')).toBeVisible();
  await app.press('Back');

  await app.openTab('Trips');
  await expect(app.button(/Completed.*Bellas Artes/)).toHaveCount(4);
  await app
    .button(/Completed/)
    .last()
    .click();
  await app.sees('4242');
  await app.press('Back');

  await app.openTab('Account');
  await app.sees('Ana Zúñiga');
  await app.press(/^Emergency contacts/);
  await app.sees('Tía Chela');
});
