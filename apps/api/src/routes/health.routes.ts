// Whether this server can take a ride.
import { Router } from 'express';
import type { Context } from '../services/context';

export const healthRoutes = (ctx: Context) =>
  Router().get('/health', async (_request, response) => {
    const checks = {
      database: await ctx.db.rows('select 1').then(
        () => true,
        () => false
      ),
      feed: ctx.bus.listening,
      map: ctx.map.ready,
    };
    response
      .status(Object.values(checks).every(Boolean) ? 200 : 503)
      .set('Cache-Control', 'no-store')
      .json({ data: checks });
  });
