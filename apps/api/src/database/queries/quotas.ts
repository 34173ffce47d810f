// Counters that every server shares.
import type { Db, Tx } from '../connection';

const COUNT_USE = `
  insert into quotas as q (key, used, resets_at) values ($1, $2, $4)
  on conflict (key) do update set
    used = $2 + case when q.resets_at <= $3 then 0 else q.used end,
    resets_at = case when q.resets_at <= $3 then $4 else q.resets_at end
  returning used, resets_at as "resetsAt"`;

interface Tally {
  used: number;
  resetsAt: Date;
}

/** Adds to a counter, first starting a new window if the last one is over. */
export async function countUse(
  db: Db,
  use: { key: string; count: number; now: Date; windowEnd: Date },
  tx?: Tx
): Promise<Tally> {
  const values = [use.key, use.count, use.now, use.windowEnd];
  const [tally] = await db.rows<Tally>(COUNT_USE, values, tx);
  if (!tally) throw new Error('An upsert returned no row');
  return tally;
}
