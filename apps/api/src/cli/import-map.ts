// npm run map:import -- FILE...
import { config } from 'dotenv';
import { readSettings, storageSettings } from '../config/settings';
import { openDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { exitWith, SetupError } from '../errors/setup-error';
import { importMap } from '../maps/import/import-map';

async function main(files: string[]) {
  if (files.length === 0) {
    throw new SetupError('Usage: npm run map:import -- FILE.osm.pbf...');
  }
  config({ quiet: true });
  const settings = readSettings(storageSettings, process.env);
  const db = await openDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);
  await importMap(db, settings.MAP_DIR, files, console.log);
  await db.close();
  console.log('Done. Restart each server to route on the new map.');
}

main(process.argv.slice(2)).catch(exitWith);
