// The operator's phone exchange asks whom to connect. It speaks forms, plain
// text and Basic authentication, so it stands outside the contract's table.
import { API_ROOT, LIMITS } from '@ohtli/contract';
import { Router, urlencoded, type RequestHandler } from 'express';
import { z } from 'zod';
import { checked, Refusal } from '../errors/refusal';
import type { Context } from '../services/context';
import { numberToConnect } from '../services/safety/masked-calls';
import { sameSecret } from '../utils/secrets';

const digits = z.string().max(40);
const incomingCall = z.object({ caller: digits, called: digits });

const onlyTheExchange =
  (ctx: Context): RequestHandler =>
  (request, response, next) => {
    const [, encoded = ''] =
      /^Basic +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const given = Buffer.from(encoded, 'base64').toString();
    if (sameSecret(given, `exchange:${ctx.settings.EXCHANGE_KEY}`))
      return next();
    response.set('WWW-Authenticate', 'Basic realm="exchange"');
    next(new Refusal('unauthorized'));
  };

export const exchangeRoutes = (ctx: Context) =>
  Router().post(
    `${API_ROOT}/exchange/calls`,
    onlyTheExchange(ctx),
    urlencoded({ limit: LIMITS.bodyBytes }),
    async (request, response) => {
      const call = checked(incomingCall, request.body ?? {});
      response.type('text').send(await numberToConnect(ctx, call));
    }
  );
