// The live feed, over a WebSocket that reconnects with backoff.
import {
  SOCKET_PATH,
  SOCKET_REJECTED,
  type ClientMessage,
  type ServerEvent,
} from '@ohtli/contract';
import ReconnectingSocket from 'partysocket/ws';
import './message-event';
import type { LiveFeed } from '../live-feed';

// A dead socket may not close for minutes. One unanswered ping gives it away.
const PING_EVERY_MS = 4000;

export const socketFeed = (serverUrl: string): LiveFeed => ({
  open({ token, language, onEvent, onDrop, onRejected }) {
    const socket = new ReconnectingSocket(
      serverUrl.replace(/^http/, 'ws') + SOCKET_PATH,
      [],
      {
        // Spread out, so that a restarted server isn't met by everyone at once.
        minReconnectionDelay: 300 + Math.random() * 700,
        maxReconnectionDelay: 5000,
        maxEnqueuedMessages: 0,
      }
    );
    const send = (message: ClientMessage) =>
      socket.send(JSON.stringify(message));

    let answered = true;
    const heartbeat = setInterval(() => {
      if (socket.readyState !== socket.OPEN) return;
      if (!answered) return socket.reconnect();
      answered = false;
      send({ type: 'ping' });
    }, PING_EVERY_MS);

    socket.onopen = () => {
      answered = true;
      send({ type: 'hello', role: 'passenger', token, language });
    };
    socket.onmessage = ({ data }) => {
      answered = true;
      onEvent(JSON.parse(data) as ServerEvent);
    };
    socket.onclose = ({ code }) =>
      code === SOCKET_REJECTED ? onRejected() : onDrop();

    return {
      send,
      close() {
        clearInterval(heartbeat);
        socket.onmessage = socket.onclose = null;
        socket.close();
      },
    };
  },
});
