// A real server on a throwaway database, with the demo map and cities.
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import type { Environment } from '@ohtli/api/config/settings';
import { createDatabase } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/dev-server';
import { PROJECT_ROOT } from '../../dev/server/environment';
import { prepareDatabase } from '../../dev/server/prepare';
import { scratchEnvironment } from '../../dev/server/scratch';

const appDir = join(PROJECT_ROOT, 'dev/browser/dist');

/** Under `npm test` it is copied from a template. Alone, it imports the map. */
export async function testDatabase(settings: Environment = {}) {
  const scratch = await scratchEnvironment({
    LOG_LEVEL: 'error',
    REQUESTS_PER_MINUTE: '100000',
    ...settings,
  });
  const { TEMPLATE_DATABASE_URL, TEMPLATE_MAP_DIR } = process.env;
  if (TEMPLATE_DATABASE_URL && TEMPLATE_MAP_DIR && !settings.MAP_FILE) {
    await createDatabase(
      scratch.environment.DATABASE_URL,
      TEMPLATE_DATABASE_URL
    );
    await cp(TEMPLATE_MAP_DIR, scratch.environment.MAP_DIR, {
      recursive: true,
    });
  } else {
    await prepareDatabase(scratch.environment);
  }
  return scratch;
}

/** So that no test's fares depend on the hour at which it runs. */
async function evenOutTraffic({ db, cities }) {
  await db.cities.update(
    { trafficFactors: Array(24).fill(2.5) },
    { where: {} }
  );
  await cities.load();
}

/** The simulated fleet starts off. */
export async function startTestServer(settings: Environment = {}) {
  const { environment, discard } = await testDatabase(settings);
  const server = {
    ...(await startDevServer(environment, { appDir })),
    environment,
    async restart() {
      await server.close();
      Object.assign(
        server,
        await startDevServer(environment, { appDir, sms: server.sms })
      );
    },
    async stop() {
      await server.close();
      await discard();
    },
  };
  await evenOutTraffic(server.ctx);
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** From now on, its time moves only when it is advanced. */
export function stopClock({ ctx: { clock } }: TestServer) {
  const stoppedAt = Date.now();
  clock.now = () => new Date(stoppedAt + clock.aheadS * 1000);
}
