// Cards, approvals and the books, for tests about money.
import assert from 'node:assert/strict';
import { refundTrip } from '@ohtli/api/services/payments/adjustments';
import { setEmployer } from '@ohtli/api/services/payments/companies';
import { withLockedTrip } from '@ohtli/api/services/trips/locked-trip';
import { eventually } from './assertions';
import { newDriver } from './people';
import type { TestServer } from './server';

/** The headers of a webhook that the imitation never sent. */
export const UNKNOWN_SIGNATURE = {
  'paypal-auth-algo': 'SHA256withRSA',
  'paypal-cert-url': 'https://paypal.example/cert',
  'paypal-transmission-id': 'T1',
  'paypal-transmission-sig': 'unknown',
  'paypal-transmission-time': '2027-01-07T12:00:00Z',
};

export async function newCard(
  server: { url: string },
  { token }: { token: string },
  outcome = 'approve'
) {
  const reply = await fetch(`${server.url}/dev/cards`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ outcome }),
  });
  return (await reply.json()).data;
}

export const methodOfKind = async (passenger, kind: string) =>
  (await passenger.call('listPaymentMethods')).find(
    (each) => each.kind === kind
  );

export async function employ(
  { ctx }: TestServer,
  passenger,
  name = 'Grupo Nopal'
) {
  const company = await ctx.db.companyAccounts.create({
    name,
    createdAt: ctx.clock.now(),
  });
  await ctx.db.transaction((tx) => setEmployer(ctx, passenger.id, company, tx));
  return methodOfKind(passenger, 'corporate');
}

/** Does in the browser what she would: on PayPal's page, or on our card page. */
export async function answerAt(url: string, answer = 'approve') {
  const { origin, hash } = new URL(url);
  const body = new URLSearchParams({ answer });
  if (hash) {
    const form = await fetch(`${origin}/api/v1/card-forms/${hash.slice(1)}`);
    const { sdkUrl, purpose } = (await form.json()).data;
    const subject = purpose.orderId
      ? `order/${purpose.orderId}`
      : `setup/${purpose.setupToken}`;
    url = new URL(`/approve/${subject}`, sdkUrl).href;
    body.set('number', '4242424242424242');
  }
  const reply = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  return reply.headers.get('location');
}

/** A whole ride, with all that follows from it done. */
export async function rideOn(server: TestServer, passenger, method) {
  const driver = await newDriver(server);
  const { id } = await passenger.request({}, { paymentMethodId: method.id });
  await driver.driveTo('completed');
  await driver.call('goOffline');
  await server.advance(0);
  return passenger.call('getTrip', { id });
}

export async function refund(server: TestServer, { id }, amount?: number) {
  const refunded = await withLockedTrip(server.ctx, { id }, (trip, tx) =>
    refundTrip(server.ctx, trip, { amount }, tx)
  );
  await server.advance(0);
  return refunded;
}

/** A trip's timeline as `[kind, amount]`, once it has an entry of kind `last`. */
export const timelineUpTo = (passenger, id: string, last: string) =>
  eventually(async () => {
    const { timeline } = await passenger.call('getTripMoney', { id });
    return (
      timeline.some(({ kind }) => kind === last) &&
      timeline.map(({ kind, amount }) => [kind, amount])
    );
  });

/** What the imitation holds or held of hers, oldest first. */
export async function holdsOf(server: TestServer, passenger) {
  const orders = await server.ctx.db.rows(
    `select order_id from holds join payment_methods m on m.id = method_id
     where m.user_id = $1`,
    [passenger.id]
  );
  return (await server.paypal.holds())
    .filter(({ orderId }) => orders.some((row) => row.order_id === orderId))
    .map(({ state, captured }) => [state, captured]);
}

const LEDGER_BY_ORDER = `
  select h.order_id as "orderId", e.kind, sum(e.amount)::int as amount
  from ledger_entries e join holds h on h.id = e.hold_id group by 1, 2`;

/** Hold by hold, our ledger says what the processor's books say, and none is open. */
export async function assertBooksAgree({ ctx, paypal }) {
  const ours = {};
  for (const { orderId, kind, amount } of await ctx.db.rows(LEDGER_BY_ORDER)) {
    ours[orderId] ??= { held: 0, charged: 0, released: 0, refunded: 0 };
    if (kind in ours[orderId]) ours[orderId][kind] = amount;
  }
  const theirs = {};
  for (const {
    orderId,
    amount,
    captured,
    refunded,
    state,
  } of await paypal.holds()) {
    assert.notEqual(state, 'held', `Order ${orderId} still holds money`);
    theirs[orderId] = {
      held: amount,
      charged: captured,
      released: amount - captured,
      refunded,
    };
  }
  assert.deepEqual(ours, theirs);
}
