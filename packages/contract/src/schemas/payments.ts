// How a trip is paid.
import { z } from 'zod';
import { centavosField, idField, instantField } from './fields';

export const PAYMENT_KINDS = [
  'card',
  'cash',
  'paypal',
  'transfer',
  'corporate',
] as const;
export const paymentKindField = z.enum(PAYMENT_KINDS);
export type PaymentKind = z.infer<typeof paymentKindField>;

export const paymentStateField = z.enum([
  'pending',
  'authorized',
  'captured',
  'failed',
  'collected_cash',
  'awaiting_transfer',
  'released',
  'refunded',
  'billed_to_company',
]);
export type PaymentState = z.infer<typeof paymentStateField>;

export const payMethodSchema = z.object({
  id: idField,
  kind: paymentKindField,
  label: z.string(),
  last4: z.string().nullable(),
});
export type PayMethod = z.infer<typeof payMethodSchema>;

/** The kinds that go through the payment processor. */
export const processedKindField = paymentKindField.extract(['card', 'paypal']);
export type ProcessedKind = z.infer<typeof processedKindField>;

export const isProcessed = (kind: PaymentKind): kind is ProcessedKind =>
  kind === 'card' || kind === 'paypal';

export const listedMethodSchema = payMethodSchema.extend({
  /** The processor could not save it, so she approves every payment. */
  approvedEachTime: z.boolean(),
});
export type ListedMethod = z.infer<typeof listedMethodSchema>;

/** The link that brings her from the browser back to the app. */
export const returnUrlField = z.url().max(500).optional();

export const ledgerKindField = z.enum([
  'held',
  'renewed',
  'released',
  'charged',
  'collected_cash',
  'billed',
  'owed',
  'deposited',
  'waived',
  'refunded',
  'refund_failed',
]);
export type LedgerKind = z.infer<typeof ledgerKindField>;

export const ledgerLineSchema = z.object({
  kind: ledgerKindField,
  amount: centavosField,
  at: instantField,
  method: payMethodSchema.omit({ id: true }).nullable(),
});
export type LedgerLine = z.infer<typeof ledgerLineSchema>;

/** What is still to be paid for a trip that has ended. */
export const dueSchema = z.object({
  tripId: idField,
  amount: centavosField,
  /** A transfer is `expected` until a bank statement shows that it is late. */
  state: z.enum(['expected', 'owed', 'paying']),
  createdAt: instantField,
  /** The trip's. */
  utcOffsetMin: z.int(),
  transfer: z.object({
    clabe: z.string(),
    beneficiary: z.string(),
    reference: z.string(),
  }),
});
export type Due = z.infer<typeof dueSchema>;

export const cardFormSchema = z.object({
  clientId: z.string(),
  sdkUrl: z.string(),
  /** The form either saves the card, or approves one payment. */
  purpose: z.union([
    z.object({ setupToken: z.string() }),
    z.object({ orderId: z.string(), amount: centavosField }),
  ]),
  doneUrl: z.string(),
  cancelUrl: z.string(),
});
export type CardForm = z.infer<typeof cardFormSchema>;
