// Limits the requests of each account, on each server.
import type { Response } from 'express';
import {
  ipKeyGenerator,
  rateLimit,
  type AugmentedRequest,
} from 'express-rate-limit';
import { Refusal } from '../errors/refusal';

// Carriers put thousands of people behind one address, so its limit is wide.
const ACCOUNTS_PER_ADDRESS = 50;

const accountOf = (response: Response) =>
  (response.locals.caller as { id: string } | null)?.id;

/** Runs after the guard, which leaves the caller in `response.locals`. */
export const throttle = (perMinute: number) =>
  rateLimit({
    windowMs: 60_000,
    legacyHeaders: false,
    keyGenerator: (request, response) =>
      accountOf(response) ?? ipKeyGenerator(request.ip ?? ''),
    limit: (_request, response) =>
      perMinute * (accountOf(response) ? 1 : ACCOUNTS_PER_ADDRESS),
    handler(request, _response, next) {
      const { limit = perMinute, resetTime = new Date() } =
        (request as AugmentedRequest).rateLimit ?? {};
      const retryAfterS = Math.ceil((resetTime.getTime() - Date.now()) / 1000);
      next(
        new Refusal('too_many_requests', { values: { limit }, retryAfterS })
      );
    },
  });
