// Share links: made, listed, opened and revoked. Only a token's hash is stored.
import {
  addSeconds,
  LIMITS,
  SHARED_TRIP_PATH,
  shareLinkSchema,
  WAITS,
  type Parsed,
} from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { LinkRow } from '../../database/models/safety';
import type { TripRecord, TripRow } from '../../database/models/trips';
import { found, Refusal } from '../../errors/refusal';
import { tokenHash } from '../../utils/secrets';
import type { Context } from '../context';
import { reviseTrip, withLockedTrip } from '../trips/locked-trip';

export const linkUrl = (ctx: Context, token: string) =>
  `${ctx.settings.PUBLIC_URL}${SHARED_TRIP_PATH}/${token}`;

export const linkExpiry = ({ endedAt }: TripRow) =>
  endedAt && addSeconds(endedAt, WAITS.linkAfterTrip);

export const hasPassed = (ctx: Context, expiresAt: Date | null) =>
  expiresAt !== null && expiresAt <= ctx.clock.now();

export const isWorking = (ctx: Context, link: LinkRow) =>
  !link.revoked && !hasPassed(ctx, link.expiresAt);

/** Those that work, and that someone other than her may hold. */
export async function givenLinks(ctx: Context, tripId: string, tx?: Tx) {
  const links = await ctx.db.shareLinks.findAll({
    attributes: Object.keys(shareLinkSchema.shape),
    where: { tripId },
    order: ['createdAt', 'sentTo'],
    raw: true,
    transaction: tx,
  });
  return links.filter(
    (link) => link.origin !== 'standby' && isWorking(ctx, link)
  );
}

export async function linksOf(ctx: Context, userId: string, id: string) {
  found(
    await ctx.db.trips.findOne({ attributes: ['id'], where: { id, userId } })
  );
  return givenLinks(ctx, id);
}

export async function markShared(ctx: Context, trip: TripRecord, tx: Tx) {
  if (trip.sharedAt) return;
  await reviseTrip(ctx, trip, { sharedAt: ctx.clock.now() }, tx);
}

export async function ensureShareable(ctx: Context, trip: TripRow, tx: Tx) {
  if (hasPassed(ctx, linkExpiry(trip))) throw new Refusal('link_expired');
  const limit = LIMITS.linksPerTrip;
  const made = await ctx.db.shareLinks.count({
    where: { tripId: trip.id },
    transaction: tx,
  });
  if (made >= limit) throw new Refusal('too_many_links', { values: { limit } });
}

export function registerLink(
  ctx: Context,
  userId: string,
  { id, token, standby }: Parsed<'createShareLink'>
) {
  const where = { tokenHash: tokenHash(token) };
  const url = linkUrl(ctx, token);
  return withLockedTrip(ctx, { id, userId }, async (trip, transaction) => {
    const known = await ctx.db.shareLinks.findOne({ where, transaction });
    // She may be asking again because the first reply was lost.
    if (known?.tripId === id && !known.revoked) return { id: known.id, url };
    if (known) throw new Refusal('link_token_used', { field: 'token' });

    await ensureShareable(ctx, trip, transaction);
    const link = await ctx.db.shareLinks.create(
      {
        ...where,
        tripId: id,
        origin: standby ? 'standby' : 'app',
        createdAt: ctx.clock.now(),
        expiresAt: linkExpiry(trip),
      },
      { transaction }
    );
    if (!standby) await markShared(ctx, trip, transaction);
    return { id: link.id, url };
  });
}

export async function revokeLink(ctx: Context, userId: string, id: string) {
  const link = found(await ctx.db.shareLinks.findByPk(id));
  await withLockedTrip(ctx, { id: link.tripId, userId }, async (_trip, tx) => {
    await link.update({ revoked: true }, { transaction: tx });
    await ctx.bus.publish('tokenEnded', { tokenHash: link.tokenHash }, tx);
  });
}

const linkByHash = (ctx: Context, hash: string) =>
  ctx.db.shareLinks.findOne({ where: { tokenHash: hash } });

export async function liveLinkByHash(ctx: Context, hash: string) {
  const link = await linkByHash(ctx, hash);
  return link && isWorking(ctx, link) ? link : null;
}

/** The link that a watcher holds. She is shown that it has been opened. */
export async function openLink(ctx: Context, token: string): Promise<LinkRow> {
  const link = await linkByHash(ctx, tokenHash(token));
  // Revoked comes first: only a link that ran its course says "Trip ended".
  if (!link || link.revoked) throw new Refusal('link_unavailable');
  if (hasPassed(ctx, link.expiresAt)) throw new Refusal('link_expired');
  if (link.openedAt) return link;

  return withLockedTrip(ctx, { id: link.tripId }, async (trip, transaction) => {
    const now = ctx.clock.now();
    const origin = link.origin === 'standby' ? 'app' : link.origin;
    await reviseTrip(
      ctx,
      trip,
      { sharedAt: trip.sharedAt ?? now },
      transaction
    );
    return link.update({ origin, openedAt: now }, { transaction });
  });
}
