// A typed client over any HTTP library.
import { requestFor, type Endpoint, type RefusalBody } from './endpoint';
import {
  endpoints,
  type Call,
  type EndpointName,
  type ServedName,
} from './endpoints';

/** The server answered, and the answer was no. */
export class Refused extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: RefusalBody
  ) {
    super(body.message);
    this.code = body.code;
  }
}

type Send = (request: ReturnType<typeof requestFor>) => Promise<{
  status: number;
  data?: { data?: unknown; error?: RefusalBody };
}>;

/** `send` resolves for every HTTP status, and rejects when nothing answers. */
export const clientFor = <Name extends ServedName>(
  table: Record<Name, Endpoint>,
  send: Send
) =>
  (async (name: Name, input?: object) => {
    const endpoint = table[name];
    const { status, data: body } = await send(requestFor(endpoint, input));
    if (body?.error?.code) throw new Refused(status, body.error);
    // A proxy's error page or a hotel's sign-in page is not our server.
    if (body?.data === undefined) throw new Error(`No reply (HTTP ${status})`);
    return endpoint.paged ? body : body.data;
  }) as Call<Name>;

export const clientOver = (send: Send): Call =>
  clientFor<EndpointName>(endpoints, send);
