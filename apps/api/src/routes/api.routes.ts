// Mounts each endpoint of the contract behind its guard.
import {
  API_ROOT,
  endpoints,
  hasBody,
  LIMITS,
  SERVER_TIME_HEADER,
  type Endpoint,
  type Lang,
  type ServedName,
} from '@ohtli/contract';
import { consoleEndpoints } from '@ohtli/contract/console';
import { json, raw, Router, type RequestHandler } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { handlers } from '../controllers';
import { checked, Refusal } from '../errors/refusal';
import { admit } from '../middleware/guards';
import { languageOf } from '../middleware/language';
import { throttle } from '../middleware/throttle';
import type { Context } from '../services/context';

type AnyHandler = (
  ctx: Context,
  asked: { caller: unknown; input: unknown; language: Lang; address: string }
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
    if (Array.isArray(sent)) throw new Refusal('unreadable_request');
    const upload = endpoint.upload && { file: request.body ?? Buffer.of() };
    const data = await handle(ctx, {
      caller: response.locals.caller,
      input: checked(endpoint.input, { ...sent, ...upload, ...request.params }),
      // Few handlers ask, and negotiating is not free.
      get language() {
        return languageOf(request);
      },
      get address() {
        return ipKeyGenerator(request.ip ?? '');
      },
    });
    response.json(endpoint.paged ? data : { data: data ?? null });
  };

/** `trips`, of `/api/v1/trips/:id`. */
const resourceOf = (path: string) => path.split('/', 4)[3];

export function apiRoutes(ctx: Context): RequestHandler {
  // Express tries routes one by one, so each resource gets a short list.
  const byResource = new Map<string | undefined, Router>();
  const limit = throttle(ctx.settings.REQUESTS_PER_MINUTE);
  // Whatever its label: a body that was passed over would look like no change.
  const readJson = json({ limit: LIMITS.bodyBytes, type: () => true });
  const readFile = raw({ limit: LIMITS.uploadBytes, type: () => true });
  const served = { ...endpoints, ...consoleEndpoints };

  for (const [name, endpoint] of Object.entries<Endpoint>(served)) {
    const path = API_ROOT + endpoint.path;
    const routes = byResource.get(resourceOf(path)) ?? Router();
    byResource.set(resourceOf(path), routes);
    routes[endpoint.method](
      path,
      guard(ctx, endpoint),
      limit,
      hasBody(endpoint) ? readJson : [],
      endpoint.upload ? readFile : [],
      answer(ctx, endpoint, handlers[name as ServedName] as AnyHandler)
    );
  }
  return (request, response, next) => {
    const routes = byResource.get(resourceOf(request.path));
    return routes ? routes(request, response, next) : next();
  };
}
