// One line a request. It names the route's pattern and never its address,
// which may hold a token or what she searched for.
import type { Request, Response } from 'express';
import morgan from 'morgan';
import type { Logger } from 'pino';

export const routePattern = (request: Request): string =>
  (request.route as { path: string } | undefined)?.path ?? 'other';

morgan.token<Request, Response>('pattern', routePattern);

export const requestLog = (log: Logger) =>
  morgan(':method :pattern :status :response-time[1] ms', {
    stream: { write: (line) => log.info(line.trimEnd()) },
  });
