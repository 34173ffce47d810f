// npm run operator:create -- EMAIL NAME
import { operatorDetails } from '@ohtli/contract/console';
import { config } from 'dotenv';
import { readSettings, storageSettings } from '../config/settings';
import { openDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { exitWith, SetupError } from '../errors/setup-error';
import { grantAccess } from '../services/operators/team';

async function main([email, ...names]: string[]) {
  const details = operatorDetails.safeParse({ email, name: names.join(' ') });
  if (!details.success) {
    throw new SetupError('Usage: npm run operator:create -- EMAIL NAME');
  }
  config({ quiet: true });
  const settings = readSettings(storageSettings, process.env);
  const db = await openDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);
  const operator = await grantAccess(db, details.data);
  await db.close();
  console.log(`${operator.email} can now sign in at /console.`);
  console.log(`Password, shown only this once: ${operator.password}`);
}

main(process.argv.slice(2)).catch(exitWith);
