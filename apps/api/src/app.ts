// Builds the server from what an entry point hands it, and starts it.
import { once } from 'node:events';
import { promisify } from 'node:util';
import { SERVER_TIME_HEADER } from '@ohtli/contract';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { WebSocketServer } from 'ws';
import { Refusal } from './errors/refusal';
import { reasonOf, SetupError } from './errors/setup-error';
import { startJobs } from './jobs';
import { httpServerFor } from './middleware/http-server';
import { sendRefusal } from './middleware/refusals';
import { requestLog } from './middleware/request-log';
import { serveSockets } from './realtime/socket-server';
import { apiRoutes } from './routes/api.routes';
import { consoleRoutes } from './routes/console.routes';
import { exchangeRoutes } from './routes/exchange.routes';
import { healthRoutes } from './routes/health.routes';
import { metricsRoutes } from './routes/metrics.routes';
import { pageRoutes } from './routes/pages.routes';
import { paymentRoutes } from './routes/payments.routes';
import { tileRoutes } from './routes/tiles.routes';
import type { Context, ServerParts } from './services/context';
import { closeContext, openContext } from './services/open-context';

export interface OhtliServer {
  ctx: Context;
  /** Runs every deadline and job that is due, without waiting for a sweep. */
  runDue(): Promise<void>;
  /** `front` sees each request first, and passes on those it doesn't answer. */
  listen(front?: RequestHandler): Promise<void>;
  /** Finishes the requests and jobs under way, then lets go of everything. */
  close(): Promise<void>;
}

function mountRoutes(
  app: Express,
  ctx: Context,
  sockets: WebSocketServer,
  front?: RequestHandler
) {
  app
    .set('trust proxy', ctx.settings.PROXY_HOPS)
    .disable('etag')
    .disable('x-powered-by');
  // Any origin may call: a token travels in a header, and never in a cookie.
  app.use(cors({ exposedHeaders: [SERVER_TIME_HEADER], maxAge: 7200 }));
  if (front) app.use(front);
  app.use(requestLog(ctx.log), helmet());
  app.use(metricsRoutes(ctx, sockets));
  app.use(apiRoutes(ctx));
  app.use(exchangeRoutes(ctx));
  app.use(healthRoutes(ctx));
  app.use(tileRoutes(ctx));
  app.use(pageRoutes(ctx));
  app.use(paymentRoutes(ctx));
  app.use(consoleRoutes(ctx));
  app.use((_request, _response, next) => next(new Refusal('not_found')));
  app.use(sendRefusal(ctx.log));
}

export async function createOhtli(parts: ServerParts): Promise<OhtliServer> {
  const ctx = await openContext(parts);
  const app = express();
  const http = httpServerFor(app);
  const sockets = serveSockets(ctx, http);

  return {
    ctx,
    runDue: startJobs(ctx),
    async listen(front) {
      const { HOST, PORT } = ctx.settings;
      mountRoutes(app, ctx, sockets, front);
      http.listen(PORT, HOST);
      await once(http, 'listening').catch((error: unknown) => {
        throw new SetupError(
          `Cannot listen (${reasonOf(error)}). Set PORT to a free port.`
        );
      });
    },
    async close() {
      const drained = promisify(http.close.bind(http))();
      // Clients reconnect to another server, and catch up there.
      const hungUp = promisify(sockets.close.bind(sockets))();
      for (const socket of sockets.clients) socket.terminate();
      // A connection that was busy would otherwise be kept alive.
      const closing = setInterval(() => http.closeIdleConnections(), 50);
      await drained.finally(() => clearInterval(closing));
      await hungUp;
      await closeContext(ctx);
    },
  };
}
