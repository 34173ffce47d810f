// A ride on her screen, and watchers who have browsers of their own.
import type { BrowserContextOptions, Page } from '@playwright/test';
import { rideAt } from '../../support/safety';
import { expect, test as base } from './fixtures';

interface Fixtures {
  ride(status: string, passenger?): ReturnType<typeof rideAt>;
  newWatcher(options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async ride({ app, server }, provide) {
    await provide(async (status, passenger) => {
      const ride = await rideAt(server, status, passenger);
      await app.openSignedIn({ passenger: ride.ana });
      await app
        .button(/. Palacio de Bellas Artes/)
        .first()
        .click();
      await expect(app.button('Emergency')).toBeVisible();
      return ride;
    });
  },

  async newWatcher({ browser }, provide) {
    const pages: Page[] = [];
    const faults: string[] = [];
    await provide(async (options) => {
      const page = await browser.newPage(options);
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('console', (line) => {
        if (/Content Security Policy/.test(line.text()))
          faults.push(line.text());
      });
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.close();
    expect(faults).toEqual([]);
  },
});

export const shows = (page: Page, words: string | RegExp) =>
  expect(page.getByText(words).first()).toBeVisible();

/** What the phone's dialer, messages or share sheet was handed. Closes it. */
export async function handedToPhone(page: Page) {
  const sheet = page.getByRole('dialog', { name: /^A phone would/ });
  const text = await sheet.locator('p').innerText();
  await sheet.getByRole('button', { name: 'Close' }).click();
  return text;
}

export const urlIn = (text: string) => /http\S+/.exec(text)[0];
