// Her standing choices: the boarding PIN, and automatic sharing.
import type { Parsed, SafetyChoices } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import { Refusal } from '../../errors/refusal';
import { contactsOf } from '../accounts/contacts';
import { lockUser } from '../accounts/lock-user';
import type { Context } from '../context';
import { applyPinChoice } from './boarding-pin';

export async function safetyOf(ctx: Context, userId: string, tx?: Tx) {
  const saved = await ctx.db.safetyChoices.findByPk(userId, {
    transaction: tx,
  });
  const contacts = await contactsOf(ctx, userId, tx);
  const choices: SafetyChoices = {
    boardingPin: saved?.boardingPin ?? false,
    autoShare: saved?.autoShare ?? 'never',
    // A contact may have been removed since she chose it.
    autoShareContactIds: contacts
      .map(({ id }) => id)
      .filter((id) => saved?.autoShareContactIds.includes(id)),
  };
  return { ...choices, relayPhone: ctx.settings.RELAY_PHONE };
}

export function changeSafety(
  ctx: Context,
  userId: string,
  changes: Parsed<'saveSafety'>
) {
  return ctx.db.transaction(async (tx) => {
    await lockUser(ctx, userId, tx);
    await ctx.db.safetyChoices.upsert(
      { ...(await safetyOf(ctx, userId, tx)), ...changes, userId },
      { transaction: tx }
    );
    const saved = await safetyOf(ctx, userId, tx);
    const isHers = (id: string) => saved.autoShareContactIds.includes(id);
    if (changes.autoShareContactIds?.every(isHers) === false)
      throw new Refusal('not_found', { field: 'autoShareContactIds' });
    if (changes.boardingPin !== undefined)
      await applyPinChoice(ctx, userId, changes.boardingPin, tx);
    return saved;
  });
}
