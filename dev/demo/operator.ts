// The console's test login.
import type { Db } from '@ohtli/api/database/connection';
import bcrypt from 'bcrypt';

export const TEST_OPERATOR = {
  name: 'Marta Solís',
  email: 'operador@ohtli.example',
  password: 'consola-de-prueba',
};

// The password is no secret, so it needn't be slow to check.
const LOWEST_COST = 4;

export async function seedOperator(db: Db): Promise<void> {
  const { password, ...details } = TEST_OPERATOR;
  const passwordHash = await bcrypt.hash(password, LOWEST_COST);
  await db.operators.bulkCreate([{ ...details, passwordHash }], {
    ignoreDuplicates: true,
  });
}
