// `npm run dev:api` builds no pages, so a link to one says how to get them.
import { existsSync } from 'node:fs';
import type { Context } from '@ohtli/api/services/context';
import { CARD_PAGE_PATH } from '@ohtli/api/services/payments/browser-links';
import { SHARED_TRIP_PATH } from '@ohtli/contract';
import { Router, type RequestHandler } from 'express';

const WEB_PAGES = [
  `${SHARED_TRIP_PATH}/:token`,
  CARD_PAGE_PATH,
  '/privacy',
  '/delete-account',
];

const unlessBuilt =
  (folder: string): RequestHandler =>
  (_request, response, next) => {
    if (existsSync(folder)) return next();
    response
      .status(503)
      .type('text')
      .send(
        'This page is not built yet. Run `npm run build` or `npm run dev`.'
      );
  };

export function unbuiltPageRoutes({ settings }: Context): Router {
  const routes = Router();
  for (const page of WEB_PAGES) routes.get(page, unlessBuilt(settings.WEB_DIR));
  return routes.get('/console{/*page}', unlessBuilt(settings.CONSOLE_DIR));
}
