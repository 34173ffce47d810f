// The live feed's WebSocket server.
import type { Server } from 'node:http';
import { LIMITS, SOCKET_PATH, SOCKET_REJECTED } from '@ohtli/contract';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../services/context';
import { converse } from './conversation';
import { driverFeed } from './driver-feed';
import { passengerFeed } from './passenger-feed';
import { Rooms, TRY_AGAIN } from './peer';
import { watcherFeed } from './watcher-feed';

const HEARTBEAT_MS = 30_000;

export function serveSockets(ctx: Context, http: Server): WebSocketServer {
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: LIMITS.socketMessageBytes,
  });
  const feeds = {
    passenger: passengerFeed(ctx),
    driver: driverFeed(ctx),
    watcher: watcherFeed(ctx),
  };
  const byToken = new Rooms();
  const unanswered = new WeakSet<WebSocket>();

  http.on('upgrade', (request, connection, head) => {
    sockets.handleUpgrade(request, connection, head, (socket) => {
      socket.on('pong', () => unanswered.delete(socket));
      converse(ctx, socket, feeds, byToken);
    });
  });

  ctx.bus.on('tokenEnded', ({ tokenHash }) =>
    byToken.close(tokenHash, SOCKET_REJECTED)
  );
  // Reconnecting checks each token again and sends each trip afresh.
  ctx.bus.on('gap', () => {
    for (const socket of sockets.clients) socket.close(TRY_AGAIN);
  });

  ctx.background.every(HEARTBEAT_MS, 'The heartbeat', () => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
    }
  });
  return sockets;
}
