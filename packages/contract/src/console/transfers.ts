// Reconciling bank statements with what passengers have yet to pay.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { byId, idField, instantField } from '../schemas/fields';
import { dueSchema } from '../schemas/payments';
import {
  changing,
  fileInput,
  listing,
  pageInput,
  reading,
  searchField,
  uploading,
} from './kinds';
import { passengerTagSchema } from './trips';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const statementInput = fileInput.extend({
  /** Needed only after a `statement_dates_ambiguous` refusal. */
  dateOrder: z.enum(DATE_ORDERS).optional(),
});

const bankDepositSchema = z.object({
  date: z.iso.date(),
  reference: z.string().nullable(),
  amount: z.int(),
  description: z.string(),
  status: z.enum([
    'matched',
    'repeated',
    'wrong_amount',
    'unknown_reference',
    'already_paid',
    'assigned',
    'dismissed',
  ]),
  /** The trip that its reference names. */
  tripId: idField.nullable(),
});
export type BankDeposit = z.infer<typeof bankDepositSchema>;

const verdictsSchema = z.object({
  deposits: z.array(bankDepositSchema),
  /** Transfers that should have been in the statement, and become debts. */
  lateTripIds: z.array(idField),
});

const listedDueSchema = passengerTagSchema.extend({
  /** The trip's. */
  id: idField,
  reference: z.string(),
  ...dueSchema.pick({ amount: true, state: true, createdAt: true }).shape,
});
export type ListedDue = z.infer<typeof listedDueSchema>;

export const transferEndpoints = {
  previewStatement: {
    ...uploading,
    summary: 'What applying a bank statement would do. It changes nothing',
    path: '/console/statements/preview',
    input: statementInput,
    reply: verdictsSchema.extend({ reaches: z.iso.date() }),
  },
  applyStatement: {
    ...uploading,
    summary: 'Credit the deposits that match, and keep the rest for a person',
    path: '/console/statements',
    input: statementInput,
    reply: z.object({
      matched: z.int(),
      amount: z.int(),
      reaches: z.iso.date(),
    }),
  },
  listWaitingDeposits: {
    ...reading,
    summary: 'The deposits that wait for a person, oldest first',
    path: '/console/deposits',
    reply: z.array(
      bankDepositSchema.extend({ id: idField, createdAt: instantField })
    ),
  },
  assignDeposit: {
    ...changing,
    summary: 'Credit a waiting deposit to a trip',
    path: '/console/deposits/:id/assign',
    input: byId.extend({ tripId: idField }),
  },
  dismissDeposit: {
    ...changing,
    summary: 'Set aside a deposit that pays no trip',
    path: '/console/deposits/:id/dismiss',
  },
  findDues: {
    ...listing,
    summary: 'What is yet to be paid, by phone, reference or amount',
    path: '/console/dues',
    input: pageInput.extend({ q: searchField }),
    reply: z.array(listedDueSchema),
  },
} as const satisfies EndpointTable;
