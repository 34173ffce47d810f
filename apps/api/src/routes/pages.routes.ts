// The public pages, built from apps/web.
import { SHARED_TRIP_PATH } from '@ohtli/contract';
import { Router } from 'express';
import {
  builtAssets,
  builtPage,
  pagePolicy,
  WITH_DRIVER_PHOTOS,
} from '../middleware/built-pages';
import type { Context } from '../services/context';

export function pageRoutes(ctx: Context): Router {
  const { WEB_DIR } = ctx.settings;
  const routes = Router().use('/assets', builtAssets(WEB_DIR));

  routes.get(
    `${SHARED_TRIP_PATH}/:token`,
    pagePolicy(WITH_DRIVER_PHOTOS),
    builtPage(WEB_DIR, 'trip.html', {
      'Cache-Control': 'no-store',
      'X-Robots-Tag': 'noindex, nofollow',
    })
  );
  for (const page of ['privacy', 'delete-account'])
    routes.get(`/${page}`, pagePolicy(), builtPage(WEB_DIR, `${page}.html`));
  return routes;
}
