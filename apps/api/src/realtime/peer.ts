// One open socket, and the groups that sockets are kept in.
import type { ServerEvent } from '@ohtli/contract';
import type { WebSocket } from 'ws';
import type { Dated } from '../utils/dated';

export type Outgoing = ServerEvent | Dated<ServerEvent>;

/** The standard close code that asks a client to reconnect. */
export const TRY_AGAIN = 1013;
const NO_CLOSE_FRAME = 1006;

// A client this far behind is dropped. It catches up when it reconnects.
const MOST_BUFFERED_BYTES = 256 * 1024;

export class Peer {
  /** It ended with no goodbye, so its last events may never have arrived. */
  wasCut = false;

  constructor(private readonly socket: WebSocket) {
    socket.once('close', (code) => (this.wasCut = code === NO_CLOSE_FRAME));
  }

  send(event: Outgoing): void {
    if (this.socket.bufferedAmount > MOST_BUFFERED_BYTES)
      this.socket.terminate();
    else this.socket.send(JSON.stringify(event));
  }

  close(code: number): void {
    this.socket.close(code);
  }

  whenClosed(tidy: () => void): void {
    if (this.socket.readyState === this.socket.CLOSED) tidy();
    else this.socket.once('close', tidy);
  }
}

export class Rooms {
  private readonly members = new Map<string, Set<Peer>>();
  private readonly joined = new Map<Peer, Set<string>>();

  join(room: string, peer: Peer): void {
    const isNew = !this.joined.has(peer);
    this.members.set(
      room,
      (this.members.get(room) ?? new Set<Peer>()).add(peer)
    );
    this.joined.set(
      peer,
      (this.joined.get(peer) ?? new Set<string>()).add(room)
    );
    if (!isNew) return;
    peer.whenClosed(() => {
      for (const each of this.joined.get(peer) ?? []) this.leave(each, peer);
      this.joined.delete(peer);
    });
  }

  leave(room: string, peer: Peer): void {
    this.joined.get(peer)?.delete(room);
    const members = this.members.get(room);
    members?.delete(peer);
    if (members?.size === 0) this.members.delete(room);
  }

  send(room: string, event: Outgoing): void {
    for (const peer of this.members.get(room) ?? []) peer.send(event);
  }

  close(room: string, code: number): void {
    for (const peer of this.members.get(room) ?? []) peer.close(code);
  }

  /** Sends the latest state. If that fails, the room reconnects to get it. */
  async refresh(room: string, read: () => Promise<Outgoing>): Promise<void> {
    if (!this.members.has(room)) return;
    try {
      this.send(room, await read());
    } catch (error) {
      this.close(room, TRY_AGAIN);
      throw error;
    }
  }
}
