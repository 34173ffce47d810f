// What a payment method is called, wherever she reads of it.
import type { LedgerLine, PayMethod } from '../schemas/payments';
import type { Lang } from './languages';

const KIND_NAMES = {
  card: { es: 'Tarjeta', en: 'Card' },
  cash: { es: 'Efectivo', en: 'Cash' },
  paypal: { es: 'PayPal', en: 'PayPal' },
  transfer: { es: 'Transferencia', en: 'Bank transfer' },
};

/** `Visa •••• 4242`, `Efectivo`, or her company's name. */
export function nameOfMethod(
  { kind, label, last4 }: Omit<PayMethod, 'id'>,
  language: Lang
): string {
  if (last4) return `${label} •••• ${last4}`;
  return kind === 'corporate' ? label : KIND_NAMES[kind][language];
}

/** A debt may have been paid with another method than its trip's own. */
export const methodThatPaid = (
  trip: { paymentMethod: Omit<PayMethod, 'id'> },
  timeline: Pick<LedgerLine, 'kind' | 'method'>[]
) =>
  timeline.find(({ kind }) => kind === 'charged')?.method ?? trip.paymentMethod;
