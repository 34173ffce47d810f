// What the card page is told. The card's number goes from there to the processor.
import type { CardForm } from '@ohtli/contract';
import { Op } from 'sequelize';
import { found } from '../../errors/refusal';
import type { Context } from '../context';
import { waysBack } from './browser-links';
import { processorOf } from './processor';

/** `id` is that of a setup, or of a hold that waits for her approval. */
export async function cardFormFor(ctx: Context, id: string): Promise<CardForm> {
  const { clientId, sdkUrl } = processorOf(ctx).cardForm;
  const form = (purpose: CardForm['purpose'], returnUrl: string) => ({
    clientId,
    sdkUrl,
    purpose,
    ...waysBack(ctx, returnUrl),
  });
  const ahead = { [Op.gte]: ctx.clock.now() };

  const setup = await ctx.db.paymentSetups.findOne({
    where: { id, kind: 'card', expiresAt: ahead },
  });
  if (setup) {
    return form({ setupToken: found(setup.setupToken) }, setup.returnUrl);
  }
  const { orderId, amount, returnUrl } = found(
    await ctx.db.holds.findOne({
      where: { id, state: 'open', approvalEndsAt: ahead },
    })
  );
  return form({ orderId: found(orderId), amount }, returnUrl);
}
