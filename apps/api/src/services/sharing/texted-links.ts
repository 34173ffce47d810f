// Links that the server makes and texts, one for each person, so that she can
// revoke any of them alone.
import { randomUUID } from 'node:crypto';
import type { LinkOrigin, Parsed } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { Lane } from '../../database/job-queue';
import type { TripRecord } from '../../database/models/trips';
import { found, Refusal } from '../../errors/refusal';
import { linkText } from '../../i18n/safety-texts';
import { keyedHash, tokenHash } from '../../utils/secrets';
import { contactsOf } from '../accounts/contacts';
import { textQuotas } from '../accounts/text-quotas';
import type { Context } from '../context';
import { enqueue, type Job } from '../job';
import { spendQuotas } from '../quotas';
import { withLockedTrip } from '../trips/locked-trip';
import {
  ensureShareable,
  givenLinks,
  isWorking,
  linkExpiry,
  linkUrl,
  markShared,
} from './links';

// Derived, so that no job or row holds it, and a retry sends the same link.
const tokenOf = (ctx: Context, linkId: string) =>
  keyedHash(ctx.settings.HASH_KEY, `share link ${linkId}`);

const linkJob = (lane: Lane): Job<{ linkId: string }> => ({
  name: `share-link-${lane}`,
  lane,
  async run(ctx, { linkId }) {
    const { db } = ctx;
    const link = await db.shareLinks.findByPk(linkId);
    if (!link || link.revoked) return;
    const trip = found(await db.trips.findByPk(link.tripId));
    const user = found(await db.users.findByPk(trip.userId));
    const to =
      link.origin === 'recipient'
        ? trip.parcelRecipientPhone
        : link.contactId && (await db.contacts.findByPk(link.contactId))?.phone;
    const urgent = link.origin === 'emergency';
    // An emergency that reaches us after its link expired is still told.
    const url = isWorking(ctx, link) ? linkUrl(ctx, tokenOf(ctx, linkId)) : '';
    if (!to || !(url || urgent)) return;
    const words = linkText(link.origin, user.name, trip.driver)[user.language];
    await ctx.sms.send({ to, text: `${words} ${url}`.trimEnd() }, { urgent });
  },
});

export const shareLinkJob = linkJob('texts');
export const emergencyLinkJob = linkJob('urgent');

/** `id` is a contact's. A parcel's recipient has none. */
export interface Addressee {
  id?: string;
  name: string;
  phone: string;
}

/** The caller has counted the text against her cap. */
export async function textLink(
  ctx: Context,
  trip: TripRecord,
  { origin, to }: { origin: LinkOrigin; to: Addressee },
  tx: Tx
) {
  const linkId = randomUUID();
  await ctx.db.shareLinks.create(
    {
      id: linkId,
      tripId: trip.id,
      tokenHash: tokenHash(tokenOf(ctx, linkId)),
      origin,
      contactId: to.id,
      sentTo: to.name,
      createdAt: ctx.clock.now(),
      expiresAt: linkExpiry(trip),
    },
    { transaction: tx }
  );
  const job = origin === 'emergency' ? emergencyLinkJob : shareLinkJob;
  await enqueue(ctx, job, { linkId }, tx);
  await markShared(ctx, trip, tx);
}

/** Those of `contacts` who hold no link to this trip. */
export async function withoutLink<Person extends { id: string }>(
  ctx: Context,
  tripId: string,
  contacts: Person[],
  tx: Tx
) {
  const links = await ctx.db.shareLinks.findAll({
    where: { tripId, revoked: false },
    transaction: tx,
  });
  return contacts.filter(({ id }) =>
    links.every((link) => link.contactId !== id)
  );
}

export function shareWithContacts(
  ctx: Context,
  rider: { id: string; phone: string },
  { id, contactIds }: Parsed<'textShareLinks'>
) {
  return withLockedTrip(ctx, { id, userId: rider.id }, async (trip, tx) => {
    const contacts = await contactsOf(ctx, rider.id, tx);
    const chosen = contacts.filter((each) => contactIds.includes(each.id));
    if (chosen.length < new Set(contactIds).size)
      throw new Refusal('not_found', { field: 'contactIds' });

    for (const to of await withoutLink(ctx, id, chosen, tx)) {
      await ensureShareable(ctx, trip, tx);
      await spendQuotas(ctx, textQuotas(rider.phone, to.phone), tx);
      await textLink(ctx, trip, { origin: 'contact', to }, tx);
    }
    return givenLinks(ctx, id, tx);
  });
}
