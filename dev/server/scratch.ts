// A throwaway database and map folder, for tests and benchmarks.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Environment } from '@ohtli/api/config/settings';
import { dropDatabase, siblingDatabase } from './databases';
import { devEnvironment } from './environment';
import { freePort } from './free-port';

/** Names them, with a free port. `prepareDatabase` then creates the database. */
export async function scratchEnvironment(overrides: Environment = {}) {
  const name = `ohtli_scratch_${randomBytes(6).toString('hex')}`;
  const DATABASE_URL = siblingDatabase(devEnvironment().DATABASE_URL, name);
  const MAP_DIR = await mkdtemp(join(tmpdir(), 'ohtli-maps-'));
  return {
    environment: devEnvironment({
      DATABASE_URL,
      MAP_DIR,
      // Whatever the developer has set, these stay on loopback and stand-ins.
      HOST: undefined,
      PAYPAL_API_URL: undefined,
      MAP_FILE: undefined,
      PUBLIC_URL: undefined,
      PORT: String(await freePort()),
      ...overrides,
    }),
    discard: async () => {
      await dropDatabase(DATABASE_URL);
      await rm(MAP_DIR, { recursive: true, force: true });
    },
  };
}
