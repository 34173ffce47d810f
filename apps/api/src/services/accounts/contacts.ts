// Her emergency contacts.
import { LIMITS, type Contact, type Parsed } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { lockUser } from './lock-user';

const asContact = ({ id, name, phone }: Contact) => ({ id, name, phone });

const findContacts = (ctx: Context, userId: string, tx?: Tx) =>
  ctx.db.contacts.findAll({
    where: { userId },
    order: ['createdAt'],
    transaction: tx,
    // So that none is removed while a link to her is being made.
    lock: tx?.LOCK.KEY_SHARE,
  });

export async function contactsOf(ctx: Context, userId: string, tx?: Tx) {
  return (await findContacts(ctx, userId, tx)).map(asContact);
}

export function saveContact(
  ctx: Context,
  userId: string,
  details: Parsed<'addContact'>
) {
  return ctx.db.transaction(async (transaction) => {
    await lockUser(ctx, userId, transaction);
    const contacts = await findContacts(ctx, userId, transaction);
    const known = contacts.find(({ phone }) => phone === details.phone);
    if (known) return asContact(await known.update(details, { transaction }));

    const limit = LIMITS.emergencyContacts;
    if (contacts.length >= limit)
      throw new Refusal('too_many_contacts', { values: { limit } });
    const contact = { ...details, userId, createdAt: ctx.clock.now() };
    return asContact(await ctx.db.contacts.create(contact, { transaction }));
  });
}

export async function forgetContact(ctx: Context, userId: string, id: string) {
  const removed = await ctx.db.contacts.destroy({ where: { id, userId } });
  if (removed === 0) throw new Refusal('not_found');
}
