// Brings the database up to date. Safe when several servers start together.
import { Umzug } from 'umzug';
import type { Db } from './connection';
import { MIGRATIONS } from './migrations';

export async function migrateDatabase(db: Db): Promise<void> {
  // One transaction holds the lock, the changes and the record of them, so a
  // server that dies halfway leaves nothing behind.
  await db.transaction(async (tx) => {
    const run = (sql: string) => db.sequelize.query(sql, { transaction: tx });
    await run(`select pg_advisory_xact_lock(hashtext('ohtli migrations'))`);
    await run('create table if not exists migrations (name text primary key)');

    const record = (sql: string) => async (migration: { name: string }) => {
      await db.rows(sql, [migration.name], tx);
    };
    await new Umzug({
      logger: undefined,
      migrations: Object.entries(MIGRATIONS).map(([name, sql]) => ({
        name,
        up: () => run(sql),
      })),
      storage: {
        logMigration: record('insert into migrations values ($1)'),
        unlogMigration: record('delete from migrations where name = $1'),
        async executed() {
          const done = await db.rows<{ name: string }>(
            'select name from migrations',
            [],
            tx
          );
          return done.map(({ name }) => name);
        },
      },
    }).up();
  });
}
