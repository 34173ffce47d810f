// Limits that hold across servers: so many uses in so many seconds.
import { addSeconds, secondsBetween } from '@ohtli/contract';
import type { Tx } from '../database/connection';
import { countUse } from '../database/queries/quotas';
import { Refusal } from '../errors/refusal';
import type { RefusalCode } from '../i18n/refusals';
import { keyedHash } from '../utils/secrets';
import type { Context } from './context';

export interface Quota {
  /** Stored as a keyed hash, so it may hold a phone. */
  key: string;
  limit: number;
  windowS: number;
  refusal: RefusalCode;
}

function count(ctx: Context, quota: Quota, uses: number, tx?: Tx) {
  const now = ctx.clock.now();
  const key = keyedHash(ctx.settings.HASH_KEY, quota.key);
  const windowEnd = addSeconds(now, quota.windowS);
  return countUse(ctx.db, { key, count: uses, now, windowEnd }, tx);
}

/** Uses one of each. A refusal undoes `tx`, so then none is used. */
export async function spendQuotas(ctx: Context, quotas: Quota[], tx: Tx) {
  for (const quota of quotas) {
    const { used, resetsAt } = await count(ctx, quota, 1, tx);
    if (used <= quota.limit) continue;
    throw new Refusal(quota.refusal, {
      values: { limit: quota.limit },
      retryAfterS: Math.ceil(secondsBetween(ctx.clock.now(), resetsAt)),
    });
  }
}

/** For what is left out when it doesn't fit. Uses one of each, or none. */
export async function fitsQuotas(ctx: Context, quotas: Quota[], tx?: Tx) {
  let fits = true;
  for (const quota of quotas)
    if ((await count(ctx, quota, 1, tx)).used > quota.limit) fits = false;
  if (!fits) await returnQuotas(ctx, quotas, tx);
  return fits;
}

export async function isUsedUp(ctx: Context, quota: Quota) {
  return (await count(ctx, quota, 0)).used >= quota.limit;
}

/** For when the thing that was counted did not happen. */
export async function returnQuotas(ctx: Context, quotas: Quota[], tx?: Tx) {
  for (const quota of quotas) await count(ctx, quota, -1, tx);
}
