// Companies that ask to be contacted.
import { DAY_S, type Parsed } from '@ohtli/contract';
import { lockUser } from '../accounts/lock-user';
import type { Context } from '../context';
import { enqueue } from '../job';
import { spendQuotas, type Quota } from '../quotas';
import { leadMailJob } from './operator-mail';

const leadQuota = (userId: string): Quota => ({
  key: `leads ${userId}`,
  limit: 5,
  windowS: DAY_S,
  refusal: 'too_many_leads',
});

export function saveLead(
  ctx: Context,
  userId: string,
  details: Parsed<'submitCompanyLead'>
) {
  return ctx.db.transaction(async (tx) => {
    await lockUser(ctx, userId, tx);
    await spendQuotas(ctx, [leadQuota(userId)], tx);
    const { id, createdAt } = await ctx.db.companyLeads.create(
      { ...details, userId, createdAt: ctx.clock.now() },
      { transaction: tx }
    );
    await enqueue(ctx, leadMailJob, { leadId: id }, tx);
    return { ...details, id, createdAt };
  });
}
