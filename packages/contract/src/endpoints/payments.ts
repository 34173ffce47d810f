// Her payment methods.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { noInput } from '../schemas/fields';
import { payMethodSchema } from '../schemas/payments';

export const paymentEndpoints = {
  listPaymentMethods: {
    summary: 'Her payment methods',
    method: 'get',
    path: '/payment-methods',
    access: 'passenger',
    input: noInput,
    reply: z.array(payMethodSchema),
  },
} as const satisfies EndpointTable;
