// Records which trips are followed live, so that any server knows when news
// must go by SMS instead. Writes are batched, one at a time.
import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import {
  dropFollowers,
  dropStaleFollowers,
  keepFollowers,
  RENEW_FOLLOWERS_S,
  type Follower,
  type LeftAsking,
} from '../database/queries/followers';
import type { Context } from '../services/context';
import { textQuestion } from '../services/safety/passenger-texts';
import type { Peer } from './peer';

export class Presence {
  private readonly byPeer = new Map<Peer, Map<string, Follower>>();
  private readonly inTurn = pLimit(1);
  private readonly came = new Set<Follower>();
  private readonly left: string[] = [];

  constructor(private readonly ctx: Context) {
    ctx.background.every(RENEW_FOLLOWERS_S * 1000, 'Renewing presence', () => {
      for (const trips of this.byPeer.values())
        trips.forEach((follower) => this.came.add(follower));
      this.save();
      return this.inTurn(async () =>
        this.textInstead(await dropStaleFollowers(ctx.db))
      );
    });
  }

  follow(tripId: string, peer: Peer): void {
    const known = this.byPeer.get(peer);
    if (known?.has(tripId)) return;
    const follower = { id: randomUUID(), tripId };
    const trips = (known ?? new Map<string, Follower>()).set(tripId, follower);
    this.came.add(follower);
    this.save();
    if (known) return;
    this.byPeer.set(peer, trips);
    peer.whenClosed(() => {
      for (const each of trips.keys()) this.unfollow(each, peer);
      this.byPeer.delete(peer);
    });
  }

  unfollow(tripId: string, peer: Peer): void {
    const follower = this.byPeer.get(peer)?.get(tripId);
    if (!follower) return;
    this.byPeer.get(peer)?.delete(tripId);
    this.left.push(follower.id);
    this.save();
  }

  /** The socket may have been dead already when she was asked. */
  private async textInstead(trips: LeftAsking[]): Promise<void> {
    for (const trip of trips)
      await this.ctx.db.transaction((tx) => textQuestion(this.ctx, trip, tx));
  }

  private save(): void {
    const { background, db } = this.ctx;
    background.run('Saving presence', () =>
      this.inTurn(async () => {
        const [came, left] = [[...this.came], this.left.splice(0)];
        this.came.clear();
        if (came.length > 0) await keepFollowers(db, came);
        if (left.length > 0)
          await this.textInstead(await dropFollowers(db, left));
      })
    );
  }
}
