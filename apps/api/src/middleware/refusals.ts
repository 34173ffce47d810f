// Turns whatever went wrong into the one envelope for refusals.
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../errors/refusal';
import { languageOf } from './language';

const sizeText = (bytes: number) =>
  bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;

/** What no rule foresaw is logged, and the caller learns nothing of it. */
export function asRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its body parser mark the caller's faults with a status.
  const {
    status = 500,
    limit,
    expose,
  } = error as { status?: number; limit?: number; expose?: boolean };
  if (limit && status === 413) {
    return new Refusal('too_large', { values: { limit: sizeText(limit) } });
  }
  if (expose || error instanceof URIError)
    return new Refusal('unreadable_request');
  log.error({ err: error }, 'A request failed');
  return new Refusal('server_fault');
}

export const sendRefusal =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = asRefusal(error, log);
    const { retryAfterS } = refusal.particulars;
    if (retryAfterS) response.set('Retry-After', String(retryAfterS));
    response
      .status(refusal.status)
      .json({ error: refusal.toBody(languageOf(request)) });
  };
