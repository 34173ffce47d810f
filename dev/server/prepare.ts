// Gets a database ready for a dev server: created, migrated and with a map.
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
import { withExtractFile } from '../demo/map/extract-file';
import { refuseRealDatabase } from '../demo/operator';
import { fitDemoCitiesToMap } from '../demo/seed';
import { ensureDatabase } from './databases';

export async function prepareDatabase(
  environment: Environment,
  report: (progress: string) => void = () => {}
) {
  const { DATABASE_URL, MAP_DIR } = readSettings(storageSettings, environment);
  await ensureDatabase(DATABASE_URL);
  const db = await openDatabase(DATABASE_URL);

  async function useMap(file: string) {
    const current = await latestImport(db, MAP_DIR);
    if (current?.id === (await mapIdOf([file]))) return;
    await importMap(db, MAP_DIR, [file], report, (tx) =>
      fitDemoCitiesToMap(db, tx)
    );
  }

  try {
    await refuseRealDatabase(db);
    await migrateDatabase(db);
    if (environment.MAP_FILE) await useMap(environment.MAP_FILE);
    else await withExtractFile(demoExtract(), useMap);
  } finally {
    await db.close();
  }
}
