// Each worker has its own server and database, and each test its own passenger.
import { test as base, expect } from '@playwright/test';
import { clearTheStreets } from '../../support/people';
import { startTestServer, type TestServer } from '../../support/server';
import { PassengerApp } from './passenger-app';

// Chromium and the map log every refusal and lost connection, which tests provoke.
const NETWORK_NOISE =
  /^(Failed to load resource|WebSocket connection|TypeError: Failed to fetch)/;

export const test = base.extend<{ app: PassengerApp }, { server: TestServer }>({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    async ({ browserName: _any }, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async app({ page, server }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (line) => {
      if (line.type() === 'error' && !NETWORK_NOISE.test(line.text()))
        errors.push(line.text());
    });
    await provide(new PassengerApp(page, server));
    await server.fleet.command({ mode: 'off' });
    await clearTheStreets(server);
    expect(errors).toEqual([]);
  },
});

export { expect };
