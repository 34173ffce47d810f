// Mounts the imitation's REST API behind its sign-in and its faults.
import type { Clock } from '@ohtli/api/gateways/clock';
import { Router, text, type Request } from 'express';
import { z } from 'zod';
import type { PayPalCall, PayPalFault, PayPalFaults } from './faults';
import type { Asked, Operation } from './operation';
import { ORDER_OPERATIONS } from './orders';
import { PAYMENT_OPERATIONS } from './payments';
import { Rejection } from './rejection';
import { VAULT_OPERATIONS } from './vault';

export const MERCHANT = {
  PAYPAL_CLIENT_ID: 'imitation-client',
  PAYPAL_CLIENT_SECRET: 'imitation-secret',
  PAYPAL_WEBHOOK_ID: 'IMITATION',
};
const ACCESS_TOKEN = 'imitation-access-token';
const BASIC = btoa(
  `${MERCHANT.PAYPAL_CLIENT_ID}:${MERCHANT.PAYPAL_CLIENT_SECRET}`
);

const proof = z.object({
  webhook_id: z.literal(MERCHANT.PAYPAL_WEBHOOK_ID),
  transmission_sig: z.string(),
});

const OPERATIONS: Operation[] = [
  ...ORDER_OPERATIONS,
  ...PAYMENT_OPERATIONS,
  ...VAULT_OPERATIONS,
  {
    call: 'signIn',
    method: 'post',
    path: '/v1/oauth2/token',
    status: 200,
    run: () => ({ access_token: ACCESS_TOKEN, expires_in: 32_400 }),
  },
  {
    call: 'verify',
    method: 'post',
    path: '/v1/notifications/verify-webhook-signature',
    status: 200,
    run({ body, rawBody, notices }) {
      const ours = notices.wasSent(proof.parse(body).transmission_sig, rawBody);
      return { verification_status: ours ? 'SUCCESS' : 'FAILURE' };
    },
  },
];

/** A request and its reply, for tests to look at. */
export interface Exchange extends Pick<
  Operation,
  'method' | 'path' | 'status'
> {
  call: PayPalCall;
  requestId?: string;
  body?: unknown;
  reply?: unknown;
}

interface Desk extends Pick<Asked, 'books' | 'notices' | 'publicUrl'> {
  clock: Clock;
  faults: PayPalFaults;
  onExchange?: (exchange: Exchange) => void;
}

function admit(request: Request, call: PayPalCall, fault?: PayPalFault) {
  const key = call === 'signIn' ? `Basic ${BASIC}` : `Bearer ${ACCESS_TOKEN}`;
  if (request.get('Authorization') !== key || fault === 'expire_token') {
    throw new Rejection(401);
  }
  if (fault === 'error') throw new Rejection(500);
  if (fault === 'throttle') throw new Rejection(429);
}

function asRejection(error: unknown): Rejection {
  if (error instanceof Rejection) return error;
  return new Rejection(error instanceof z.ZodError ? 400 : 500);
}

export function imitationApiRoutes(desk: Desk): Router {
  const routes = Router();
  const { books, notices, publicUrl, clock, faults } = desk;
  const readBody = text({ type: 'application/json' });

  for (const { run, ...operation } of OPERATIONS) {
    routes[operation.method](
      operation.path,
      readBody,
      async (request, response) => {
        const fault = faults.next(operation.call);
        if (fault === 'stall') await faults.stall();
        const rawBody = String(request.body ?? '');
        const requestId = request.get('PayPal-Request-Id');
        const exchange: Exchange = { ...operation, requestId };
        try {
          if (rawBody) exchange.body = JSON.parse(rawBody);
          admit(request, operation.call, fault);
          exchange.reply = await run({
            id: String(request.params.id),
            body: exchange.body,
            requestId: requestId ?? crypto.randomUUID(),
            now: clock.now(),
            rawBody,
            fault,
            books,
            notices,
            publicUrl,
          });
        } catch (error) {
          ({ status: exchange.status, body: exchange.reply } =
            asRejection(error));
        }
        desk.onExchange?.(exchange);

        if (fault === 'stall_reply') await faults.stall();
        if (fault === 'lose_reply') return void response.destroy();
        response.status(exchange.status).json(exchange.reply);
      }
    );
  }
  return routes;
}
