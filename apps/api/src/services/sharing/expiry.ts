// When a trip ends, its car freezes and its links have an hour left.
import type { Consequence } from '../trips/consequence';
import type { Deadline } from '../trips/deadline';
import { linkExpiry } from './links';

export const windDownSharing: Consequence = async (ctx, trip, _move, tx) => {
  if (!trip.endedAt) return;
  await ctx.db.shareLinks.update(
    { expiresAt: linkExpiry(trip) },
    { where: { tripId: trip.id }, transaction: tx }
  );
  const car = trip.driverId && (await ctx.tracker.latestFix(trip.driverId, tx));
  if (!car) return;
  const finalPosition = { ...car, at: car.at.toISOString() };
  await trip.update({ finalPosition }, { transaction: tx });
};

const CLOSE_EXPIRED = `
  update share_links set closed = true
  where id in (
    select id from share_links where not closed and expires_at <= $1
    limit 200 for no key update skip locked)
  returning token_hash as "tokenHash"`;

/** A link refuses by its own expiry. This closes the pages still open on it. */
export const closeExpiredLinks: Deadline = async (ctx) => {
  const now = ctx.clock.now();
  const [due] = await ctx.db.rows(
    'select id from share_links where not closed and expires_at <= $1 limit 1',
    [now]
  );
  if (!due) return 0;
  return ctx.db.transaction(async (tx) => {
    const links = await ctx.db.rows<{ tokenHash: string }>(
      CLOSE_EXPIRED,
      [now],
      tx
    );
    for (const link of links) await ctx.bus.publish('tokenEnded', link, tx);
    return links.length;
  });
};
