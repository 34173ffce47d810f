// The operator's console, built from apps/admin. It routes in the browser, so
// every address under it gets the same page.
import { Router } from 'express';
import { Refusal } from '../errors/refusal';
import {
  builtAssets,
  builtPage,
  pagePolicy,
  WITH_DRIVER_PHOTOS,
} from '../middleware/built-pages';
import type { Context } from '../services/context';

export const consoleRoutes = ({ settings: { CONSOLE_DIR } }: Context) =>
  Router()
    .use('/console/assets', builtAssets(CONSOLE_DIR), () => {
      throw new Refusal('not_found');
    })
    .get(
      '/console{/*page}',
      pagePolicy(WITH_DRIVER_PHOTOS),
      builtPage(CONSOLE_DIR, 'index.html', { 'X-Robots-Tag': 'noindex' })
    );
