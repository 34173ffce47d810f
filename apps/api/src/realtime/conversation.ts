// One socket's messages, from its hello to its close.
import {
  clientMessageSchema,
  SOCKET_REJECTED,
  type ClientMessage,
  type Lang,
  type SocketRole,
} from '@ohtli/contract';
import type { WebSocket } from 'ws';
import { checked, Refusal } from '../errors/refusal';
import { asRefusal } from '../middleware/refusals';
import type { Context } from '../services/context';
import { tokenHash } from '../utils/secrets';
import type { Feed, Listener } from './feed';
import { Peer, TRY_AGAIN, type Rooms } from './peer';

const HELLO_WITHIN_MS = 10_000;
const MOST_WAITING = 200;

function readMessage(bytes: Buffer): ClientMessage {
  let message: unknown;
  try {
    message = JSON.parse(bytes.toString());
  } catch {
    throw new Refusal('unreadable_request');
  }
  return checked(clientMessageSchema, message);
}

export function converse(
  ctx: Context,
  socket: WebSocket,
  feeds: Record<SocketRole, Feed>,
  byToken: Rooms
) {
  const peer = new Peer(socket);
  let language: Lang = 'es';
  let listener: Listener | undefined;

  const impatience = setTimeout(() => peer.close(TRY_AGAIN), HELLO_WITHIN_MS);
  peer.whenClosed(() => clearTimeout(impatience));

  async function hear(message: ClientMessage) {
    if (message.type === 'ping')
      return peer.send({ type: 'pong', now: ctx.clock.now().getTime() });
    if (listener) return listener(message);
    if (message.type === 'hello') {
      language = message.language ?? language;
      const hash = tokenHash(message.token);
      // Joined first, so that a token ending during the lookup closes it too.
      byToken.join(hash, peer);
      listener = await feeds[message.role](peer, hash);
    }
    if (!listener) return peer.close(SOCKET_REJECTED);
    clearTimeout(impatience);
    peer.send({ type: 'ready' });
  }

  function refuse(error: unknown) {
    const refusal = asRefusal(error, ctx.log);
    peer.send({ type: 'refused', error: refusal.toBody(language) });
    if (refusal.status >= 500) peer.close(TRY_AGAIN);
  }

  // Messages are handled in order, and a flood of them ends the socket.
  let turn = Promise.resolve();
  let waiting = 0;
  socket.on('message', (bytes: Buffer) => {
    if (++waiting > MOST_WAITING) return socket.terminate();
    turn = turn
      .then(() => hear(readMessage(bytes)))
      .catch(refuse)
      .finally(() => waiting--);
  });
  // ws closes the socket itself after an error, such as an oversized message.
  socket.on('error', () => {});
}
