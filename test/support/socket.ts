// A client of the live feed that remembers everything it was sent.
import { once } from 'node:events';
import {
  SOCKET_PATH,
  type ServerEvent,
  type SocketRole,
} from '@ohtli/contract';
import WebSocket from 'ws';
import { eventually } from './assertions';

export async function openFeed(
  server: { url: string },
  role: SocketRole,
  token: string
) {
  const socket = new WebSocket(server.url + SOCKET_PATH);
  const events: ServerEvent[] = [];
  socket.on('message', (bytes) => events.push(JSON.parse(String(bytes))));
  /** Resolves to the close code. */
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (message: object) => socket.send(JSON.stringify(message));
  /** The first event, past or future, of a type and that passes a test. */
  const heard = (type: string, matches = (_event) => true) =>
    eventually(() =>
      events.find((event) => event.type === type && matches(event))
    );

  send({ type: 'hello', role, token });
  return { socket, events, closed, send, heard };
}
