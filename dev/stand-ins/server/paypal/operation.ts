// The shape of one of the imitation's API calls.
import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Booked, Books } from './books';
import type { PayPalCall, PayPalFault } from './faults';
import type { Notices } from './notices';
import { Rejection } from './rejection';

export interface Asked {
  /** The `:id` of the path. */
  id: string;
  body: unknown;
  rawBody: string;
  requestId: string;
  fault?: PayPalFault;
  now: Date;
  books: Books;
  notices: Notices;
  /** Where a browser finds the imitation. */
  publicUrl: string;
}

export interface Operation {
  call: PayPalCall;
  method: 'get' | 'post' | 'delete';
  path: string;
  status: number;
  run(asked: Asked): Promise<object | void> | object;
}

/** The same request makes the same thing, which is what makes it repeatable. */
export const idFor = (requestId: string) =>
  createHash('sha256')
    .update(requestId)
    .digest('hex')
    .slice(0, 17)
    .toUpperCase();

/** A movement's id starts with its order's. */
export const orderIdIn = (movementId: string) => movementId.slice(0, 17);

export const centavosShape = z
  .object({
    currency_code: z.literal('MXN'),
    value: z.string().regex(/^\d+\.\d\d$/),
  })
  .transform(({ value }) => Number(value.replace('.', '')));

export const sourceShape = z.object({
  vault_id: z.string().optional(),
  experience_context: z.object({ return_url: z.url(), cancel_url: z.url() }),
});

/** A new movement, with the status for yes, for no, or else pending. */
export function book(
  { id, requestId, fault, now }: Asked,
  amount: number,
  statuses: { yes: string; no: string }
): Booked {
  if (fault === 'refuse') throw new Rejection(422, 'TRANSACTION_REFUSED');
  const decided = fault === 'deny' ? statuses.no : statuses.yes;
  return {
    id: orderIdIn(id) + idFor(requestId),
    status: fault === 'pend' ? 'PENDING' : decided,
    requestId,
    amount,
    at: now.toISOString(),
  };
}
