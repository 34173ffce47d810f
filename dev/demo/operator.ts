// The console's test login.
import type { Db } from '@ohtli/api/database/connection';
import { SetupError } from '@ohtli/api/errors/setup-error';
import bcrypt from 'bcrypt';

export const TEST_OPERATOR = {
  name: 'Marta Solís',
  email: 'operador@ohtli.example',
  password: 'consola-de-prueba',
};

// The password is no secret, so it needn't be slow to check.
const LOWEST_COST = 4;

/** Production reads the same `.env`, and must never get the demo or its logins. */
export async function refuseRealDatabase(db: Db): Promise<void> {
  const [schema] = await db.rows<{ isMigrated: boolean }>(
    `select to_regclass('operators') is not null as "isMigrated"`
  );
  if (!schema?.isMigrated) return;
  const team = await db.operators.findAll({ attributes: ['email'] });
  const isDemo = team.some(({ email }) => email === TEST_OPERATOR.email);
  if (isDemo || team.length === 0) return;
  throw new SetupError(
    'This database has operators of its own, so it may be a real service. A dev server would replace its map and add test logins and drivers. Set DATABASE_URL to another database.'
  );
}

export async function seedOperator(db: Db): Promise<void> {
  const { password, ...details } = TEST_OPERATOR;
  const passwordHash = await bcrypt.hash(password, LOWEST_COST);
  await db.operators.bulkCreate([{ ...details, passwordHash }], {
    ignoreDuplicates: true,
  });
}
