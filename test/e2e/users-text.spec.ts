// What people type stays text in the console, the watcher's page and the app.
import { barbed } from '../support/bad-values';
import { liveIn } from '../support/lived-in';
import { startTestServer } from '../support/server';
import { ConsolePage, DESKTOP } from './support/console-page';
import { expect, test } from './support/fixtures';
import { PassengerApp } from './support/passenger-app';

test('markup in names, addresses and messages is shown and never run', async ({
  page,
}) => {
  // A server of its own, because this one ends with its clock stopped.
  const server = await startTestServer();
  try {
    const { ana, trips, driver, company, ticket, link, operator, alertId } =
      await liveIn(server, barbed);
    async function showsItAsText() {
      await expect(
        page.getByText('<img/src/onerror').filter({ visible: true }).first()
      ).toBeVisible();
      await expect(page.locator('[onerror]')).toHaveCount(0);
    }

    await page.goto(link.url);
    await showsItAsText();
    await new PassengerApp(page, server).openSignedIn({ passenger: ana });
    await showsItAsText();

    await page.setViewportSize(DESKTOP);
    await new ConsolePage(page).signIn(`${server.url}/console`);
    await showsItAsText();
    // An open alert would show her name on every page.
    await operator.call('closeAlert', {
      id: alertId,
      resolution: barbed('Llamé'),
    });
    for (const path of [
      'trips',
      `trips/${trips.paid.id}`,
      `trips/${trips.live.id}`,
      'drivers',
      `drivers/${driver.id}`,
      'companies',
      `companies/${company.id}`,
      'support',
      `support/${ticket.id}`,
      'team',
      'audit',
    ]) {
      await page.goto(`${server.url}/console/${path}`);
      await showsItAsText();
    }
  } finally {
    await page.goto('about:blank');
    await server.stop();
  }
});
