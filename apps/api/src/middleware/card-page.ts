// Serves the one page that runs another's script: the processor's, which adds
// inline scripts and styles of its own and so needs a nonce.
import { readFile } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import { resolve } from 'node:path';
import type { RequestHandler, Response } from 'express';
import { crossOriginOpenerPolicy } from 'helmet';
import { newToken } from '../utils/secrets';
import { pagePolicy } from './built-pages';

const nonceOf = (response: ServerResponse) =>
  String(((response as Response).locals.nonce ??= newToken()));

export function cardPage(folder: string, origins: string[]): RequestHandler[] {
  const sources = ["'self'", ...origins];
  return [
    pagePolicy({
      defaultSrc: [
        ...sources,
        (_request, response) => `'nonce-${nonceOf(response)}'`,
      ],
      imgSrc: [...sources, 'data:'],
    }),
    crossOriginOpenerPolicy({ policy: 'same-origin-allow-popups' }),
    async (_request, response) => {
      const page = await readFile(resolve(folder, 'card.html'), 'utf8');
      response
        .set('Cache-Control', 'no-store')
        .send(page.replace('CSP_NONCE', nonceOf(response)));
    },
  ];
}
