// Adding a card or a PayPal account: begun here, approved in the browser.
import { randomUUID } from 'node:crypto';
import {
  addSeconds,
  HOUR_S,
  isProcessed,
  LIMITS,
  type Parsed,
} from '@ohtli/contract';
import type { SetupRecord } from '../../database/models/payments';
import type { Rider } from '../../database/queries/callers';
import { found, Refusal } from '../../errors/refusal';
import { lockUser } from '../accounts/lock-user';
import type { Context } from '../context';
import { spendQuotas, type Quota } from '../quotas';
import { appLink, cardPageUrl, waysBack } from './browser-links';
import { describeMethod, methodsOf, PLAIN_LABELS } from './methods';
import { askProcessor } from './processor';

// Without a limit, the form would serve to try out stolen cards.
const setupQuota = (userId: string): Quota => ({
  key: `payment setups ${userId}`,
  limit: 20,
  windowS: HOUR_S,
  refusal: 'too_many_setups',
});

export async function beginSetup(
  ctx: Context,
  { id: userId, language }: Rider,
  { kind, returnUrl: link }: Parsed<'beginPaymentSetup'>
) {
  const returnUrl = appLink(ctx, link).href;
  const limit = LIMITS.savedMethods;
  const methods = await methodsOf(ctx, userId);
  if (methods.filter((method) => isProcessed(method.kind)).length >= limit) {
    throw new Refusal('too_many_methods', { values: { limit } });
  }
  await ctx.db.transaction((tx) => spendQuotas(ctx, [setupQuota(userId)], tx));

  const id = randomUUID();
  const payer = { kind, token: null, language, ...waysBack(ctx, returnUrl) };
  const begun = await askProcessor(ctx, (it) => it.beginSaving(id, payer));
  await ctx.db.paymentSetups.create({
    id,
    userId,
    kind,
    returnUrl,
    setupToken: begun?.setupToken,
    expiresAt: addSeconds(ctx.clock.now(), HOUR_S),
  });
  return { id, url: begun && (begun.url ?? cardPageUrl(ctx, id)) };
}

/** Null when the processor won't save the method for this merchant. */
async function savedBy(ctx: Context, { id, setupToken }: SetupRecord) {
  if (!setupToken) return null;
  const saving = await askProcessor(ctx, (it) =>
    it.finishSaving(id, setupToken)
  );
  if (saving.status === 'unapproved') throw new Refusal('setup_unapproved');
  return saving.status === 'saved' ? saving : null;
}

/** The method takes its setup's id, so finishing twice makes one method. */
export async function finishSetup(ctx: Context, userId: string, id: string) {
  const { paymentMethods, paymentSetups } = ctx.db;
  const setup = found(await paymentSetups.findOne({ where: { id, userId } }));
  const finished = await paymentMethods.findByPk(id);
  if (finished) return describeMethod(finished);
  const { kind } = setup;
  const saved = await savedBy(ctx, setup);

  return ctx.db.transaction(async (transaction) => {
    await lockUser(ctx, userId, transaction);
    const same = { userId, kind, processorToken: saved?.token ?? null };
    const method =
      (await paymentMethods.findOne({
        where: { ...same, removedAt: null },
        transaction,
      })) ??
      (await paymentMethods.create(
        {
          ...same,
          id,
          label: saved?.label || PLAIN_LABELS[kind],
          last4: saved?.last4,
          createdAt: ctx.clock.now(),
        },
        { transaction }
      ));
    return describeMethod(method);
  });
}
