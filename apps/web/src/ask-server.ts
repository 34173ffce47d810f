// Calls the API with the contract's types and without its schemas, which would
// bring zod into every page.
import {
  requestFor,
  SERVER_TIME_HEADER,
  type EndpointName,
  type Endpoints,
  type InputOf,
  type RefusalBody,
  type ReplyOf,
} from '@ohtli/contract';
import { inPageLanguage, language } from './language';
import { setServerTime } from './server-clock';

export type Outcome<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: RefusalBody };

const TIMEOUT_MS = 20_000;

const UNREACHABLE: RefusalBody = {
  code: 'unreachable',
  message: inPageLanguage({
    es: 'No pudimos conectar. Revisa tu conexión e inténtalo de nuevo.',
    en: 'We could not connect. Check your connection and try again.',
  }),
};

/**
 * `askServer<'getTrip'>('get', '/trips/:id')` is a function that calls that
 * endpoint, and never rejects. The compiler checks the method and the path.
 */
export const askServer =
  <Name extends EndpointName>(
    method: Endpoints[Name]['method'],
    path: Endpoints[Name]['path']
  ) =>
  async (
    input: InputOf<Name>,
    bearer?: string
  ): Promise<Outcome<ReplyOf<Name>>> => {
    const request = requestFor({ method, path }, input);
    const url = new URL(request.url, location.origin);
    if ('params' in request) {
      for (const [name, value] of Object.entries(request.params))
        url.searchParams.set(name, String(value));
    }
    try {
      const response = await fetch(url, {
        method: method.toUpperCase(),
        headers: {
          'Accept-Language': language,
          'Content-Type': 'application/json',
          ...(bearer && { Authorization: `Bearer ${bearer}` }),
        },
        body: 'data' in request ? JSON.stringify(request.data) : undefined,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const now = response.headers.get(SERVER_TIME_HEADER);
      if (now) setServerTime(Number(now));
      return (await response.json()) as Outcome<ReplyOf<Name>>;
    } catch {
      return { error: UNREACHABLE };
    }
  };
