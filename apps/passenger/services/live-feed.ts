// The server's live feed of trip changes and positions.
import type { ClientMessage, Lang, ServerEvent } from '@ohtli/contract';

export interface FeedListener {
  token: string;
  language: Lang;
  /** A `ready` event follows every connection, the first and each one after. */
  onEvent(event: ServerEvent): void;
  /** The connection dropped, and is being made again. */
  onDrop(): void;
  onRejected(): void;
}

export interface FeedConnection {
  /** Lost if the connection is down. */
  send(message: ClientMessage): void;
  close(): void;
}

export interface LiveFeed {
  open(listener: FeedListener): FeedConnection;
}
