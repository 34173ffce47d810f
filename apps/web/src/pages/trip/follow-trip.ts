// Keeps the page up to date: a first reply, then the live feed, which
// reconnects by itself. Where sockets are blocked, each failed try fetches.
import {
  SOCKET_PATH,
  type ClientMessage,
  type ServerEvent,
} from '@ohtli/contract';
import ReconnectingSocket from 'partysocket/ws';
import { setServerTime } from '../../server-clock';
import { fetchTrip, token } from './link';
import type { WatchNews } from './watch-state';

const HEARTBEAT_MS = 10_000;

/** Returns a way to stop. */
export function followTrip(tell: (news: WatchNews) => void): () => void {
  async function refetch() {
    const { data, error } = await fetchTrip();
    tell(
      error
        ? { type: 'failed', code: error.code }
        : { type: 'shared', shared: data }
    );
  }

  const socket = new ReconnectingSocket(
    location.origin.replace(/^http/, 'ws') + SOCKET_PATH,
    null,
    {
      minReconnectionDelay: 500,
      maxReconnectionDelay: 5000,
      maxEnqueuedMessages: 0,
    }
  );
  const send = (message: ClientMessage) => socket.send(JSON.stringify(message));
  let heard = true;

  socket.onopen = () => {
    heard = true;
    send({ type: 'hello', role: 'watcher', token });
  };
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    heard = true;
    const event = JSON.parse(data) as ServerEvent;
    if (event.type === 'pong') setServerTime(event.now);
    if (event.type === 'shared' || event.type === 'position') tell(event);
  };
  // Only a reply tells whether the link was revoked, expired, or neither.
  socket.onclose = refetch;

  // A phone that slept can hold a dead socket for minutes.
  const heartbeat = setInterval(() => {
    if (socket.readyState !== socket.OPEN) return;
    if (heard) send({ type: 'ping' });
    else socket.reconnect();
    heard = false;
  }, HEARTBEAT_MS);
  const onReturn = () => void (document.hidden || refetch());
  document.addEventListener('visibilitychange', onReturn);
  void refetch();

  return () => {
    clearInterval(heartbeat);
    document.removeEventListener('visibilitychange', onReturn);
    socket.onclose = null;
    socket.close();
  };
}
