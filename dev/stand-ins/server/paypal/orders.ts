// The imitation's Orders API.
import { z } from 'zod';
import type { BookedOrder } from './books';
import {
  book,
  centavosShape,
  idFor,
  sourceShape,
  type Asked,
  type Operation,
} from './operation';
import { Rejection } from './rejection';
import { orderReply } from './replies';

const withSource = z.object({
  payment_source: z
    .object({ card: sourceShape.optional(), paypal: sourceShape.optional() })
    .transform(({ card, paypal }) => card ?? paypal)
    .optional(),
});

const newOrder = withSource.extend({
  intent: z.literal('AUTHORIZE'),
  purchase_units: z.tuple([z.object({ amount: centavosShape })]),
});

function placeHold(order: BookedOrder, asked: Asked) {
  if (!order.approved) throw new Rejection(422, 'ORDER_NOT_APPROVED');
  if (order.funding?.outcome === 'decline') {
    throw new Rejection(422, 'TRANSACTION_REFUSED');
  }
  const statuses = { yes: 'CREATED', no: 'DENIED' };
  order.authorizations.push(book(asked, order.amount, statuses));
}

async function authorize(asked: Asked) {
  const { id, books, notices, requestId } = asked;
  const source = withSource.parse(asked.body).payment_source;
  const saved = source && (await books.read('token', source.vault_id ?? ''));

  const order = await books.change('order', id, (order) => {
    const [first] = order.authorizations;
    if (first?.requestId === requestId) return order;
    if (first) throw new Rejection(422, 'ORDER_ALREADY_AUTHORIZED');
    if (source && saved) {
      order.funding = saved.funding;
      order.experience = source.experience_context;
      if (saved.funding.outcome === 'challenge') return order;
      order.approved = true;
    }
    placeHold(order, asked);
    return order;
  });

  const reply = orderReply(order, asked.publicUrl);
  const [hold] = order.authorizations;
  if (!hold) throw new Rejection(422, 'PAYER_ACTION_REQUIRED', reply.links);
  if (hold.status === 'CREATED') {
    void notices.send('PAYMENT.AUTHORIZATION.CREATED', id, hold);
  }
  return reply;
}

export const ORDER_OPERATIONS: Operation[] = [
  {
    call: 'openOrder',
    method: 'post',
    path: '/v2/checkout/orders',
    status: 201,
    async run({ body, books, requestId, publicUrl }) {
      const { purchase_units, payment_source } = newOrder.parse(body);
      const order = await books.add('order', {
        id: idFor(requestId),
        amount: purchase_units[0].amount,
        experience: payment_source?.experience_context,
        authorizations: [],
        captures: [],
        refunds: [],
      });
      return orderReply(order, publicUrl);
    },
  },
  {
    call: 'readOrder',
    method: 'get',
    path: '/v2/checkout/orders/:id',
    status: 200,
    run: async ({ id, books, publicUrl }) =>
      orderReply(await books.read('order', id), publicUrl),
  },
  {
    call: 'authorize',
    method: 'post',
    path: '/v2/checkout/orders/:id/authorize',
    status: 201,
    run: authorize,
  },
];
