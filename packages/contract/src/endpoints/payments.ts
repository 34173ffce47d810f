// Her payment methods, what became of her money, and what she owes.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { byId, idField, noInput, noReply } from '../schemas/fields';
import {
  cardFormSchema,
  dueSchema,
  ledgerLineSchema,
  listedMethodSchema,
  processedKindField,
  returnUrlField,
} from '../schemas/payments';

export const paymentEndpoints = {
  listPaymentMethods: {
    summary: 'Her payment methods',
    method: 'get',
    path: '/payment-methods',
    access: 'passenger',
    input: noInput,
    reply: z.array(listedMethodSchema),
  },
  listAddableKinds: {
    summary: 'The kinds of method that she can add. None, with no processor',
    method: 'get',
    path: '/payment-setups/kinds',
    access: 'passenger',
    input: noInput,
    reply: z.array(processedKindField),
  },
  beginPaymentSetup: {
    summary:
      'Start adding a card or PayPal. She goes to `url`, if there is one',
    method: 'post',
    path: '/payment-setups',
    access: 'passenger',
    input: z.object({ kind: processedKindField, returnUrl: returnUrlField }),
    reply: z.object({ id: idField, url: z.string().nullable() }),
  },
  finishPaymentSetup: {
    summary: 'Save the method that she approved. One setup makes one method',
    method: 'post',
    path: '/payment-methods',
    access: 'passenger',
    input: z.object({ setupId: idField }),
    reply: listedMethodSchema,
  },
  chooseDefaultMethod: {
    summary: 'Make a method her default',
    method: 'put',
    path: '/payment-methods/:id/default',
    access: 'passenger',
    input: byId,
    reply: noReply,
  },
  removePaymentMethod: {
    summary: 'Remove a card or PayPal, at the processor too',
    method: 'delete',
    path: '/payment-methods/:id',
    access: 'passenger',
    input: byId,
    reply: noReply,
  },
  getCardForm: {
    summary: "What the card page needs to show the processor's secure form",
    method: 'get',
    path: '/card-forms/:id',
    access: 'anyone',
    input: byId,
    reply: cardFormSchema,
  },
  getTripMoney: {
    summary: "A trip's money timeline, oldest first, and what is still due",
    method: 'get',
    path: '/trips/:id/money',
    access: 'passenger',
    input: byId,
    reply: z.object({
      timeline: z.array(ledgerLineSchema),
      due: dueSchema.nullable(),
    }),
  },
  listDues: {
    summary: 'All that she has yet to pay, oldest first',
    method: 'get',
    path: '/dues',
    access: 'passenger',
    input: noInput,
    reply: z.array(dueSchema),
  },
  payDue: {
    summary: 'Pay what she owes for a trip, by card or PayPal, once',
    method: 'post',
    path: '/dues/:tripId/payment',
    access: 'passenger',
    input: z.object({
      tripId: idField,
      paymentMethodId: idField,
      returnUrl: returnUrlField,
    }),
    reply: noReply,
  },
} as const satisfies EndpointTable;
