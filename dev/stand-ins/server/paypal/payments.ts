// The imitation's Payments API.
import { DAY_S, secondsBetween } from '@ohtli/contract';
import { z } from 'zod';
import type { Booked, BookedOrder } from './books';
import {
  book,
  centavosShape,
  orderIdIn,
  type Asked,
  type Operation,
} from './operation';
import { Rejection } from './rejection';
import { movementReply } from './replies';

const withAmount = z.object({ amount: centavosShape });
const finalCapture = withAmount.extend({ final_capture: z.literal(true) });

const ageInDays = ({ at }: Booked, now: Date) =>
  secondsBetween(at, now) / DAY_S;

function named(movements: Booked[], { id }: Asked): Booked {
  const movement = movements.find((each) => each.id === id);
  if (!movement) throw new Rejection(404, 'INVALID_RESOURCE_ID');
  return movement;
}

function refuseIf(wrong: boolean, issue: string): void {
  if (wrong) throw new Rejection(422, issue);
}

function liveHold(order: BookedOrder, asked: Asked): Booked {
  const hold = named(order.authorizations, asked);
  const taken = order.captures.some(({ status }) => status !== 'DECLINED');
  refuseIf(taken, 'AUTHORIZATION_ALREADY_CAPTURED');
  refuseIf(hold.status !== 'CREATED', 'AUTHORIZATION_VOIDED');
  return hold;
}

/** A renewal and the hold that it renews end together. */
export function endHolds(order: BookedOrder, status: string): void {
  for (const hold of order.authorizations) {
    if (hold.status !== 'DENIED') hold.status = status;
  }
}

function renew(order: BookedOrder, asked: Asked): Booked {
  const tooSoon = ageInDays(liveHold(order, asked), asked.now) < 3;
  refuseIf(tooSoon, 'REAUTHORIZATION_NOT_SUPPORTED');
  const { amount } = withAmount.parse(asked.body);
  const renewal = book(asked, amount, { yes: 'CREATED', no: 'DENIED' });
  order.authorizations.push(renewal);
  return renewal;
}

function capture(order: BookedOrder, asked: Asked): Booked {
  const hold = liveHold(order, asked);
  const { amount } = finalCapture.parse(asked.body);
  refuseIf(ageInDays(hold, asked.now) > 29, 'AUTHORIZATION_EXPIRED');
  refuseIf(amount > hold.amount, 'MAX_CAPTURE_AMOUNT_EXCEEDED');
  refuseIf(order.funding?.outcome === 'bounce', 'PAYER_CANNOT_PAY');
  const charge = book(asked, amount, { yes: 'COMPLETED', no: 'DECLINED' });
  order.captures.push(charge);
  if (charge.status === 'COMPLETED') endHolds(order, 'CAPTURED');
  return charge;
}

function release(order: BookedOrder, asked: Asked): Booked {
  const hold = named(order.authorizations, asked);
  refuseIf(hold !== order.authorizations[0], 'CANNOT_BE_VOIDED');
  refuseIf(hold.status === 'CAPTURED', 'PREVIOUSLY_CAPTURED');
  refuseIf(hold.status === 'VOIDED', 'PREVIOUSLY_VOIDED');
  endHolds(order, 'VOIDED');
  return hold;
}

function refund(order: BookedOrder, asked: Asked): Booked {
  const charge = named(order.captures, asked);
  const { amount } = withAmount.parse(asked.body);
  const total = order.refunds
    .filter(({ status }) => status !== 'FAILED')
    .reduce((sum, earlier) => sum + earlier.amount, amount);
  refuseIf(charge.status !== 'COMPLETED', 'REFUND_NOT_ALLOWED');
  refuseIf(total > charge.amount, 'REFUND_AMOUNT_EXCEEDED');
  const returned = book(asked, amount, { yes: 'COMPLETED', no: 'FAILED' });
  order.refunds.push(returned);
  return returned;
}

/** A request id that has been seen is answered with what it made. */
const operation = (
  call: Operation['call'],
  path: string,
  act: (order: BookedOrder, asked: Asked) => Booked
): Operation => ({
  call,
  method: 'post',
  path: `/v2/payments/${path}`,
  status: call === 'release' ? 200 : 201,
  run: (asked) =>
    asked.books.change('order', orderIdIn(asked.id), (order) => {
      const made = [order.authorizations, order.captures, order.refunds]
        .flat()
        .find(({ requestId }) => requestId === asked.requestId);
      return movementReply(made ?? act(order, asked));
    }),
});

export const PAYMENT_OPERATIONS = [
  operation('renew', 'authorizations/:id/reauthorize', renew),
  operation('capture', 'authorizations/:id/capture', capture),
  operation('release', 'authorizations/:id/void', release),
  operation('refund', 'captures/:id/refund', refund),
];
