// Mounts each endpoint of the contract behind its guard.
import {
  API_ROOT,
  endpoints,
  hasBody,
  LIMITS,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointName,
  type Lang,
} from '@ohtli/contract';
import { json, Router, type RequestHandler } from 'express';
import { handlers } from '../controllers';
import { checked } from '../errors/refusal';
import { admit } from '../middleware/guards';
import { languageOf } from '../middleware/language';
import { throttle } from '../middleware/throttle';
import type { Context } from '../services/context';

type AnyHandler = (
  ctx: Context,
  asked: { caller: unknown; input: unknown; language: Lang }
) => unknown;

const guard =
  (ctx: Context, { access }: Endpoint): RequestHandler =>
  async (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader(SERVER_TIME_HEADER, ctx.clock.now().getTime());
    response.locals.caller = await admit(ctx, access, request);
    next();
  };

const answer =
  (ctx: Context, endpoint: Endpoint, handle: AnyHandler): RequestHandler =>
  async (request, response) => {
    const sent = (hasBody(endpoint) ? request.body : request.query) as object;
    const data = await handle(ctx, {
      caller: response.locals.caller,
      input: checked(endpoint.input, { ...sent, ...request.params }),
      // Few handlers ask, and negotiating is not free.
      get language() {
        return languageOf(request);
      },
    });
    response.json(endpoint.paged ? data : { data: data ?? null });
  };

export function apiRoutes(ctx: Context): Router {
  const routes = Router();
  const limit = throttle(ctx.settings.REQUESTS_PER_MINUTE);
  const readJson = json({ limit: LIMITS.bodyBytes });

  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    routes[endpoint.method](
      API_ROOT + endpoint.path,
      guard(ctx, endpoint),
      limit,
      hasBody(endpoint) ? readJson : [],
      answer(ctx, endpoint, handlers[name as EndpointName] as AnyHandler)
    );
  }
  return routes;
}
