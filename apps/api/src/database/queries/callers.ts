// Who holds a token. Every signed-in request starts here.
import { accountSchema, type Account } from '@ohtli/contract';
import type { Dated } from '../../utils/dated';
import type { Db } from '../connection';
import { columns } from './columns';

export type Rider = Dated<Account>;

const RIDER = `
  select ${columns('u', Object.keys(accountSchema.shape))}
  from users u where token_hash = $1`;

export async function riderByTokenHash(db: Db, hash: string) {
  const [rider] = await db.rows<Rider>(RIDER, [hash]);
  return rider;
}

export async function driverByTokenHash(db: Db, hash: string) {
  const [driver] = await db.rows<{ id: string }>(
    'select id from drivers where token_hash = $1',
    [hash]
  );
  return driver;
}
