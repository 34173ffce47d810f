// Gets a database ready for a dev server: created, migrated and with a map.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  readSettings,
  storageSettings,
  type Environment,
} from '@ohtli/api/config/settings';
import { openDatabase } from '@ohtli/api/database/connection';
import { migrateDatabase } from '@ohtli/api/database/migrate';
import { importMap, mapIdOf } from '@ohtli/api/maps/import/import-map';
import { latestImport } from '@ohtli/api/maps/street-map';
import { demoExtract } from '../demo/map';
import { fitDemoCitiesToMap } from '../demo/seed';
import { ensureDatabase } from './databases';

export async function prepareDatabase(
  environment: Environment,
  report: (progress: string) => void = () => {}
) {
  const { DATABASE_URL, MAP_DIR } = readSettings(storageSettings, environment);
  await ensureDatabase(DATABASE_URL);
  const db = await openDatabase(DATABASE_URL);
  const scratch = await mkdtemp(join(tmpdir(), 'ohtli-'));
  try {
    await migrateDatabase(db);
    const file = environment.MAP_FILE ?? join(scratch, 'demo.osm.pbf');
    if (!environment.MAP_FILE) await writeFile(file, demoExtract());
    const current = await latestImport(db, MAP_DIR);
    if (current?.id !== (await mapIdOf([file]))) {
      await importMap(db, MAP_DIR, [file], report, (tx) =>
        fitDemoCitiesToMap(db, tx)
      );
    }
  } finally {
    await db.close();
    await rm(scratch, { recursive: true });
  }
}
