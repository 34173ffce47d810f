// An employer's account is a payment method for as long as she is linked to it.
import type { Tx } from '../../database/connection';
import type { CompanyRecord } from '../../database/models/payments';
import { lockUser } from '../accounts/lock-user';
import type { Context } from '../context';
import { methodsOf, retireMethod } from './methods';

/**
 * Null unlinks her. A trip that she has already requested is still billed to
 * the company of its method.
 */
export async function setEmployer(
  ctx: Context,
  userId: string,
  company: Pick<CompanyRecord, 'id' | 'name'> | null,
  transaction: Tx
) {
  const companyAccountId = company?.id ?? null;
  const user = await lockUser(ctx, userId, transaction);
  if (user.companyAccountId === companyAccountId) return;

  const methods = await methodsOf(ctx, userId, transaction);
  const former = methods.find(({ kind }) => kind === 'corporate');
  if (former) await retireMethod(ctx, user, former, transaction);
  await user.update({ companyAccountId }, { transaction });
  if (!company) return;
  await ctx.db.paymentMethods.create(
    {
      userId,
      companyAccountId,
      kind: 'corporate',
      label: company.name,
      createdAt: ctx.clock.now(),
    },
    { transaction }
  );
}
