// Prometheus metrics, for whoever holds METRICS_KEY. Mounted before the other
// routes, it also times every request.
import { Router } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { WebSocketServer } from 'ws';
import { Refusal } from '../errors/refusal';
import { bearerOf } from '../middleware/guards';
import { routePattern } from '../middleware/request-log';
import type { Context } from '../services/context';
import { sameSecret } from '../utils/secrets';

/** Read from the database at each scrape, so every server reports the same. */
const COUNTS = [
  {
    name: 'ohtli_unended_trips',
    help: 'Trips that are live or booked',
    label: 'status',
    rows: 'trips where ended_at is null',
  },
  {
    name: 'ohtli_open_alerts',
    help: 'Safety alerts that no operator has resolved',
    label: 'kind',
    rows: 'safety_alerts where resolved_at is null',
  },
  {
    name: 'ohtli_waiting_jobs',
    help: 'Jobs that wait for their first try or another',
    label: 'name',
    rows: `pgboss.job where state < 'active'`,
  },
];

export function metricsRoutes(ctx: Context, sockets: WebSocketServer): Router {
  const key = ctx.settings.METRICS_KEY;
  if (!key) return Router();

  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  new Gauge({
    name: 'ohtli_open_sockets',
    help: 'Live feeds held by this server',
    registers,
    collect() {
      this.set(sockets.clients.size);
    },
  });
  for (const { label, rows, ...metric } of COUNTS) {
    const sql = `select ${label} as label, count(*)::int from ${rows} group by 1`;
    new Gauge({
      ...metric,
      labelNames: [label],
      registers,
      async collect() {
        this.reset();
        // The other metrics matter most while the database is down.
        const counts = await ctx.db
          .rows<{ label: string; count: number }>(sql)
          .catch(() => []);
        for (const { label, count } of counts) this.labels(label).set(count);
      },
    });
  }
  const requests = new Histogram({
    name: 'ohtli_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });

  return Router()
    .use((request, response, next) => {
      const stopTimer = requests.startTimer();
      response.once('finish', () =>
        stopTimer({
          method: request.method,
          route: routePattern(request),
          status: response.statusCode,
        })
      );
      next();
    })
    .get('/metrics', async (request, response) => {
      if (!sameSecret(bearerOf(request), key)) throw new Refusal('not_found');
      response.type(register.contentType).send(await register.metrics());
    });
}
