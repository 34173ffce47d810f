// A passenger follows her own trips.
import { riderByTokenHash } from '../database/queries/callers';
import { found, Refusal } from '../errors/refusal';
import type { Context } from '../services/context';
import { tripOf, viewTrip } from '../services/trips/views';
import type { Feed } from './feed';
import { Rooms } from './peer';
import { Presence } from './presence';

export function passengerFeed(ctx: Context): Feed {
  const byTrip = new Rooms();
  const presence = new Presence(ctx);

  const sendTrip = (tripId: string) =>
    byTrip.refresh(tripId, async () => ({
      type: 'trip',
      trip: found(await viewTrip(ctx, tripId)),
    }));

  ctx.bus.on('position', (position) =>
    byTrip.send(position.tripId, { type: 'position', position })
  );
  ctx.bus.on('trip', ({ tripId }) => {
    ctx.background.run('Sending a trip', () => sendTrip(tripId));
  });

  return async (peer, tokenHash) => {
    const rider = await riderByTokenHash(ctx.db, tokenHash);
    if (!rider) return undefined;
    return async (message) => {
      if (message.type === 'unsubscribe') {
        presence.unfollow(message.tripId, peer);
        return byTrip.leave(message.tripId, peer);
      }
      if (message.type !== 'subscribe') throw new Refusal('not_found');
      await tripOf(ctx, rider.id, message.tripId);
      byTrip.join(message.tripId, peer);
      presence.follow(message.tripId, peer);
      // Read again after joining, so that no change falls in between.
      await sendTrip(message.tripId);
    };
  };
}
