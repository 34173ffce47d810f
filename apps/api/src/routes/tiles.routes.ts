// Map tiles. They are public, because a watcher has no account.
import { queryNumber } from '@ohtli/contract';
import { Router } from 'express';
import { z } from 'zod';
import { checked } from '../errors/refusal';
import { gzippedTile } from '../maps/tiles';
import type { Context } from '../services/context';

const index = queryNumber(
  z
    .int()
    .min(0)
    .max(2 ** 22)
);
const tileAddress = z.object({ z: index, x: index, y: index });

export const tileRoutes = (ctx: Context) =>
  Router().get('/tiles/:z/:x/:y.mvt', async (request, response) => {
    const tile = await gzippedTile(
      ctx.db,
      checked(tileAddress, request.params)
    );
    response.set('Cache-Control', 'public, max-age=3600');
    if (!tile) return void response.status(204).end();
    response
      .type('application/vnd.mapbox-vector-tile')
      .set('Content-Encoding', 'gzip')
      .send(tile);
  });
