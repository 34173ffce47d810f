// The imitation's records, in the shapes that PayPal answers with.
import { decimalPesos } from '@ohtli/contract';
import type { Booked, BookedOrder } from './books';
import type { Funding } from './test-cards';

export const WALLET_EMAIL = 'ana@example.com';

const money = (centavos: number) => ({
  currency_code: 'MXN',
  value: decimalPesos(centavos),
});

export const approvalLinks = (publicUrl: string, rel: string, path: string) => [
  { rel, method: 'GET', href: `${publicUrl}/approve/${path}` },
];

export const movementReply = ({ id, status, amount, at }: Booked) => ({
  id,
  status,
  amount: money(amount),
  create_time: at,
});

export const sourceReply = ({ last4 }: Funding, liability_shift?: string) =>
  last4
    ? {
        card: {
          brand: 'VISA',
          last_digits: last4,
          authentication_result: liability_shift && { liability_shift },
        },
      }
    : { paypal: { email_address: WALLET_EMAIL } };

function statusOf({ authorizations, approved, experience }: BookedOrder) {
  if (authorizations.length > 0) return 'COMPLETED';
  if (approved) return 'APPROVED';
  return experience ? 'PAYER_ACTION_REQUIRED' : 'CREATED';
}

export function orderReply(order: BookedOrder, publicUrl: string) {
  const { id, funding, authorizations, captures, refunds } = order;
  const status = statusOf(order);
  const movements = Object.entries({ authorizations, captures, refunds })
    .filter(([, list]) => list.length > 0)
    .map(([name, list]) => [name, list.map(movementReply)] as const);
  const payments = movements[0] && Object.fromEntries(movements);
  const rel = status === 'PAYER_ACTION_REQUIRED' ? 'payer-action' : 'approve';
  return {
    id,
    status,
    intent: 'AUTHORIZE',
    payment_source: funding && sourceReply(funding, order.liabilityShift),
    purchase_units: [{ amount: money(order.amount), payments }],
    links: approvalLinks(publicUrl, rel, `order/${id}`),
  };
}

const completed = (movements: Booked[]) =>
  movements
    .filter(({ status }) => status === 'COMPLETED')
    .reduce((sum, { amount }) => sum + amount, 0);

/** What an order holds, in centavos. Nothing, if it never held anything. */
export function holdOf(order: BookedOrder) {
  const statuses = order.authorizations.map(({ status }) => status);
  if (statuses.every((status) => status === 'DENIED')) return [];
  const captured = completed(order.captures);
  const holding = statuses.includes('CREATED') || statuses.includes('PENDING');
  const ended = captured > 0 ? 'captured' : 'released';
  return {
    orderId: order.id,
    amount: order.amount,
    captured,
    refunded: completed(order.refunds),
    state: holding ? 'held' : ended,
  };
}
