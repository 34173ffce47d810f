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
  type LeftWaiting,
} from '../database/queries/followers';
import type { Context } from '../services/context';
import {
  textDriverArrival,
  textQuestion,
} from '../services/safety/passenger-texts';
import type { Peer } from './peer';

export class Presence {
  private readonly byPeer = new Map<Peer, Map<string, Follower>>();
  private readonly inTurn = pLimit(1);
  private readonly came = new Set<Follower>();
  private readonly left: string[] = [];
  private readonly cut: string[] = [];

  constructor(private readonly ctx: Context) {
    ctx.background.every(RENEW_FOLLOWERS_S * 1000, 'Renewing presence', () => {
      for (const trips of this.byPeer.values())
        trips.forEach((follower) => this.came.add(follower));
      this.save();
      return this.inTurn(async () =>
        this.textInstead(await dropStaleFollowers(ctx.db), { wasCut: true })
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
    (peer.wasCut ? this.cut : this.left).push(follower.id);
    this.save();
  }

  /**
   * An open question is texted however she left. The driver's arrival needs no
   * answer, and an app that closed its own socket has shown it.
   */
  private async textInstead(trips: LeftWaiting[], how: { wasCut: boolean }) {
    const { ctx } = this;
    for (const trip of trips) {
      if (trip.checkIn)
        await ctx.db.transaction((tx) => textQuestion(ctx, trip, tx));
      if (how.wasCut && trip.status === 'driver_arrived')
        await ctx.db.transaction((tx) => textDriverArrival(ctx, trip.id, tx));
    }
  }

  private async drop(ids: string[], how: { wasCut: boolean }) {
    if (ids.length > 0)
      await this.textInstead(await dropFollowers(this.ctx.db, ids), how);
  }

  private save(): void {
    const { background, db } = this.ctx;
    background.run('Saving presence', () =>
      this.inTurn(async () => {
        const came = [...this.came];
        const [left, cut] = [this.left.splice(0), this.cut.splice(0)];
        this.came.clear();
        if (came.length > 0) await keepFollowers(db, came);
        await this.drop(left, { wasCut: false });
        await this.drop(cut, { wasCut: true });
      })
    );
  }
}
