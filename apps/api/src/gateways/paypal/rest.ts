// Calls PayPal's REST API: signed in, retried, and never for longer than a set time.
import { setTimeout as sleep } from 'node:timers/promises';
import axios, { type AxiosResponse, type Method } from 'axios';
import type { PayPalSettings } from './settings';
import { failureShape, type Failure } from './shapes';

export interface PayPalRequest {
  method: Method;
  url: string;
  /** PayPal acts once on requests that share one. */
  requestId?: string;
  data?: object | string;
}

/** PayPal understood, and did not act. */
export class PayPalRefusal extends Error {
  readonly issue: string;
  readonly links: Failure['links'];

  constructor(
    readonly status: number,
    { name, details, links, debug_id }: Failure
  ) {
    const issue = details[0]?.issue ?? name;
    super(`PayPal answered ${status} ${issue} (debug id ${debug_id})`);
    this.issue = issue;
    this.links = links;
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]) =>
  error instanceof PayPalRefusal && statuses.includes(error.status);

const TRIES = 3;
const FIRST_PAUSE_MS = 100;
const STILL_WORKING = ['DUPLICATE_REQUEST_ID', 'PREVIOUS_REQUEST_IN_PROGRESS'];

const isPassing = ({ status, issue }: PayPalRefusal) =>
  status >= 500 ||
  [401, 409, 429].includes(status) ||
  STILL_WORKING.includes(issue);

export type PayPalRest = (request: PayPalRequest) => Promise<unknown>;

export function payPalRest(settings: PayPalSettings): PayPalRest {
  const http = axios.create({
    baseURL: settings.PAYPAL_API_URL,
    timeout: settings.PAYPAL_TIMEOUT_MS,
    maxRedirects: 0,
  });

  async function signIn() {
    const { data } = await http.post<{
      access_token: string;
      expires_in: number;
    }>('/v1/oauth2/token', 'grant_type=client_credentials', {
      auth: {
        username: settings.PAYPAL_CLIENT_ID,
        password: settings.PAYPAL_CLIENT_SECRET,
      },
    });
    const staleAt = Date.now() + (data.expires_in - 60) * 1000;
    return { token: data.access_token, staleAt };
  }

  let session: Awaited<ReturnType<typeof signIn>> | undefined;
  let signingIn: ReturnType<typeof signIn> | undefined;

  async function send(
    { requestId, ...request }: PayPalRequest,
    signal: AbortSignal
  ) {
    if (!session || session.staleAt <= Date.now()) {
      signingIn ??= signIn().finally(() => (signingIn = undefined));
      session = await signingIn;
    }
    const headers = {
      Authorization: `Bearer ${session.token}`,
      'Content-Type': 'application/json',
      'PayPal-Request-Id': requestId,
      Prefer: 'return=representation',
    };
    return (await http.request<unknown>({ ...request, headers, signal })).data;
  }

  /** How long PayPal asks us to wait. Throws if asking again is no use. */
  function pauseAskedBy({ status, data, headers }: AxiosResponse): number {
    // A proxy's 404 or a sign-in's 403 says nothing about what we asked for.
    const failure = failureShape.safeParse(data).data;
    const refusal = failure && new PayPalRefusal(status, failure);
    if (refusal && !isPassing(refusal)) throw refusal;
    if (status === 401) session = undefined;
    return Number(headers['retry-after']) * 1000 || 0;
  }

  return async (request) => {
    const signal = AbortSignal.timeout(settings.PAYPAL_TIMEOUT_MS);
    for (let tries = 1; ; tries += 1) {
      try {
        return await send(request, signal);
      } catch (error) {
        if (!axios.isAxiosError(error)) throw error;
        const asked = error.response ? pauseAskedBy(error.response) : 0;
        if (tries === TRIES || asked >= settings.PAYPAL_TIMEOUT_MS) throw error;
        const pauseMs = Math.max(asked, FIRST_PAUSE_MS * tries ** 2);
        await sleep(pauseMs, undefined, { signal });
      }
    }
  };
}

// These are the merchant's to mend. They are never held against a passenger.
const MERCHANT_FAULT = /PAYEE_ACCOUNT|NOT_ENABLED|RECEIVING_LIMIT/;

/** For a `catch`: gives PayPal's "no" to this payment, and rethrows all else. */
export function asDecline(error: unknown): PayPalRefusal {
  const declined =
    error instanceof PayPalRefusal &&
    error.status === 422 &&
    !MERCHANT_FAULT.test(error.issue);
  if (declined) return error;
  throw error;
}
