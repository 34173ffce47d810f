// The parts of PayPal's messages that we read and write.
import { decimalPesos } from '@ohtli/contract';
import { z } from 'zod';
import type { Payer } from '../processor';

const links = z
  .array(z.object({ rel: z.string(), href: z.string() }))
  .catch([]);

export const approvalLink = (among: z.infer<typeof links>) =>
  among.find(({ rel }) => rel === 'payer-action')?.href;

export const failureShape = z.object({
  name: z.string(),
  debug_id: z.string().optional(),
  details: z.array(z.object({ issue: z.string() })).catch([]),
  links,
});
export type Failure = z.infer<typeof failureShape>;

/** An authorization, a capture or a refund. */
export const movementShape = z.object({
  id: z.string(),
  status: z.string(),
  create_time: z.string().default(''),
});
export type Movement = z.infer<typeof movementShape>;

const oldestFirst = z
  .array(movementShape)
  .default([])
  .transform((all) =>
    all.toSorted((a, b) => a.create_time.localeCompare(b.create_time))
  );

const unit = z.object({
  payments: z
    .object({ authorizations: oldestFirst, captures: oldestFirst })
    .prefault({}),
});

// Her bank has no 3-D Secure, or it was unavailable, or it was bypassed.
const NEVER_CHECKED = ['N', 'U', 'B'];

/** A card shifts no liability if it fails the check, but also if it had none. */
const bankCheck = z
  .object({
    liability_shift: z.string().optional(),
    three_d_secure: z
      .object({ enrollment_status: z.string().default('') })
      .prefault({}),
  })
  .transform(({ liability_shift: shift, three_d_secure }) => {
    if (!shift) return undefined;
    const excused = NEVER_CHECKED.includes(three_d_secure.enrollment_status);
    const failed = shift === 'UNKNOWN' || (shift === 'NO' && !excused);
    return failed ? 'failed' : 'cleared';
  });

const authenticated = z.object({ authentication_result: bankCheck.optional() });

export const orderShape = z
  .object({
    status: z.string(),
    links,
    payment_source: z.object({ card: authenticated.optional() }).optional(),
    purchase_units: z.tuple([unit]).prefault([{}]),
  })
  .transform(({ status, links, payment_source, purchase_units }) => ({
    status,
    approvalUrl: approvalLink(links),
    /** Set once a card has been through 3-D Secure. */
    bankCheck: payment_source?.card?.authentication_result,
    ...purchase_units[0].payments,
  }));
export type PayPalOrder = z.infer<typeof orderShape>;

export const createdShape = z.object({ id: z.string(), links });

export const savedShape = z.object({
  id: z.string(),
  payment_source: z.object({
    card: z.object({ brand: z.string(), last_digits: z.string() }).optional(),
    paypal: z.object({ email_address: z.string().optional() }).optional(),
  }),
});

export const noticeShape = z.object({
  resource: z.object({
    supplementary_data: z.object({
      related_ids: z.object({ order_id: z.string() }),
    }),
  }),
});

export const inPesos = (centavos: number) => ({
  currency_code: 'MXN',
  value: decimalPesos(centavos),
});

/** How PayPal's own pages greet her, and where they send her afterwards. */
export const experienceOf = ({ kind, language, ...payer }: Payer) => ({
  return_url: payer.doneUrl,
  cancel_url: payer.cancelUrl,
  ...(kind === 'paypal' && {
    brand_name: 'Ohtli',
    locale: language === 'es' ? 'es-MX' : 'en-US',
    shipping_preference: 'NO_SHIPPING',
  }),
});
