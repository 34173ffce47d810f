// A watcher follows the one trip of a share link, and can only listen.
import { Refusal } from '../errors/refusal';
import type { Context } from '../services/context';
import { liveLinkByHash } from '../services/sharing/links';
import { watcherView } from '../services/sharing/watcher-view';
import type { Feed } from './feed';
import { Rooms } from './peer';

export function watcherFeed(ctx: Context): Feed {
  const byTrip = new Rooms();

  const sendView = (tripId: string) =>
    byTrip.refresh(tripId, async () => ({
      type: 'shared',
      shared: await watcherView(ctx, tripId),
    }));

  ctx.bus.on('position', (position) =>
    byTrip.send(position.tripId, { type: 'position', position })
  );
  ctx.bus.on('trip', ({ tripId }) => {
    ctx.background.run('Sending a shared trip', () => sendView(tripId));
  });

  return async (peer, tokenHash) => {
    const link = await liveLinkByHash(ctx, tokenHash);
    if (!link) return undefined;
    byTrip.join(link.tripId, peer);
    await sendView(link.tripId);
    return () => Promise.reject(new Refusal('not_found'));
  };
}
