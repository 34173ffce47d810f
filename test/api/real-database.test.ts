// A dev server started beside production's settings.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '@ohtli/api/database/connection';
import { migrateDatabase } from '@ohtli/api/database/migrate';
import { grantAccess } from '@ohtli/api/services/operators/team';
import { createDatabase } from '../../dev/server/databases';
import { prepareDatabase } from '../../dev/server/prepare';
import { scratchEnvironment } from '../../dev/server/scratch';

test('the demo is kept out of a database that has its own operators', async (t) => {
  const { environment, discard } = await scratchEnvironment();
  await createDatabase(environment.DATABASE_URL);
  const db = await openDatabase(environment.DATABASE_URL);
  t.after(() => db.close().then(discard));
  await migrateDatabase(db);
  await grantAccess(db, { name: 'Guardia', email: 'guardia@example.mx' });

  await assert.rejects(prepareDatabase(environment), /Set DATABASE_URL/);
  assert.deepEqual(await db.rows('select id from map_imports'), []);
});
