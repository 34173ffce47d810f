// Writes phone.json: what the app has saved after a passenger has used it.
//
//   npx tsx test/e2e/build.ts && npx tsx test/keepsakes/make-phone.ts
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../../dev/chromium';
import { PassengerApp } from '../e2e/support/passenger-app';
import { eventually } from '../support/assertions';
import { liveIn } from '../support/lived-in';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const { ana, driver, operator, alertId, trips, contact, place } =
  await liveIn(server);
await operator.call('closeAlert', { id: alertId, resolution: 'Todo bien' });
await driver.call('startTrip', { id: trips.live.id });

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({
  locale: 'en-US',
  viewport: { width: 390, height: 844 },
});
const app = new PassengerApp(page, server);
await app.openSignedIn({ passenger: ana });
await app.press(/Palacio de Bellas Artes/);
await app.sees(driver.plate);

const storage = await eventually(async () => {
  const saved = await page.evaluate(() => ({ ...localStorage }));
  const isSaved = ({ id }) => saved['ohtli.cache']?.includes(id);
  return (
    [contact, place, ...Object.values(trips)].every(isSaved) &&
    saved['ohtli.cache'].includes('standby-link') &&
    saved
  );
});
writeFileSync(
  new URL('phone.json', import.meta.url),
  JSON.stringify({ savedAt: new Date(), storage }, null, 2)
);
await browser.close();
await server.stop();
