// How an endpoint is declared, and how a client turns one into a request.
import type { z } from 'zod';

export const API_ROOT = '/api/v1';

/** Every reply carries the server's time, in milliseconds, for countdowns. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Who may call. The server has one guard for each. */
export type Access = 'anyone' | 'passenger' | 'driver' | 'partner' | 'operator';

export interface Endpoint {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** A `:name` in it is a field of `input`. */
  path: string;
  access: Access;
  /** What isn't in the path travels in the body, or the query if it has none. */
  input: z.ZodObject;
  /** The reply's `data`. */
  reply: z.ZodType;
  /** The reply has `next` beside `data`. */
  paged?: true;
  /**
   * The body is the bytes of the input's `file`, up to `LIMITS.uploadBytes`,
   * and the other fields travel in the query.
   */
  upload?: true;
}

export type EndpointTable = Record<string, Endpoint>;

export interface Paged<Items> {
  data: Items;
  /** The `cursor` for the following page. */
  next: string | null;
}

export interface RefusalBody {
  code: string;
  message: string;
  /** A message for each wrong field, by its path: `pickup.lat`. */
  fields?: Record<string, string>;
  [detail: string]: unknown;
}

/** Its fields travel in a JSON body. */
export const hasBody = ({
  method,
  upload,
}: Pick<Endpoint, 'method' | 'upload'>): boolean =>
  method !== 'get' && method !== 'delete' && !upload;

/** Shaped as an axios request. */
export function requestFor(
  endpoint: Pick<Endpoint, 'method' | 'path' | 'upload'>,
  input: object = {}
) {
  const fields = new Map<string, unknown>(Object.entries(input));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value);
  });
  const { file, ...rest } = Object.fromEntries(fields);
  return {
    method: endpoint.method,
    url: API_ROOT + path,
    ...(hasBody(endpoint) ? { data: rest } : { params: rest }),
    ...(endpoint.upload && { data: file }),
  };
}
