// How a trip is paid.
import { z } from 'zod';
import { idField } from './fields';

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
