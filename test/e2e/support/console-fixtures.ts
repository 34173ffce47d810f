// Each test of the console gets a signed-in operator at a desktop.
import { ConsolePage, DESKTOP } from './console-page';
import { test as base } from './fixtures';

export const test = base.extend<{ desk: ConsolePage }>({
  viewport: DESKTOP,
  timezoneId: 'America/Mexico_City',
  // `app` watches the page for errors, and clears the streets afterwards.
  async desk({ page, server, app: _watching }, provide) {
    const desk = new ConsolePage(page);
    await desk.signIn(`${server.environment.PUBLIC_URL}/console`);
    await desk.sees('Marta Solís');
    await provide(desk);
  },
});

export { expect } from './fixtures';
