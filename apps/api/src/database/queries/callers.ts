// Who holds a token. Every signed-in request starts here.
import { accountSchema, type Account } from '@ohtli/contract';
import DataLoader from 'dataloader';
import type { Dated } from '../../utils/dated';
import type { Db } from '../connection';
import { columns } from './columns';

export type Rider = Dated<Account>;

/**
 * Requests that arrive together share one query. Nothing is remembered, so a
 * token stops working the moment that it ends.
 */
function byTokenHash<Holder>(table: string, fields: string[]) {
  const sql = `
    select token_hash as hash, ${columns(table, fields)}
    from ${table} where token_hash = any($1)`;
  const loaders = new WeakMap<Db, DataLoader<string, Holder | undefined>>();

  async function holdersOf(db: Db, hashes: readonly string[]) {
    const rows = await db.rows<{ hash: string }>(sql, [hashes]);
    const holders = new Map(
      rows.map(({ hash, ...row }) => [hash, row as Holder])
    );
    return hashes.map((hash) => holders.get(hash));
  }

  return (db: Db, hash: string) => {
    const loader =
      loaders.get(db) ??
      new DataLoader((hashes) => holdersOf(db, hashes), {
        cache: false,
        batchScheduleFn: (run) => setImmediate(run),
      });
    loaders.set(db, loader);
    return loader.load(hash);
  };
}

export const riderByTokenHash = byTokenHash<Rider>(
  'users',
  Object.keys(accountSchema.shape)
);

export const driverByTokenHash = byTokenHash<{ id: string }>('drivers', ['id']);
