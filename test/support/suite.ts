// One server for all the tests of a file.
import { after, afterEach } from 'node:test';
import { clearTheStreets } from './people';
import { startTestServer } from './server';

export async function serverForFile(settings = {}) {
  const server = await startTestServer(settings);
  afterEach(() => clearTheStreets(server));
  after(() => server.stop());
  return server;
}
