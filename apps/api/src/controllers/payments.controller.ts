// Her payment methods.
import type { paymentEndpoints } from '@ohtli/contract';
import { methodsOf } from '../services/payments/methods';
import type { Controller } from './handler';

export const paymentsController: Controller<typeof paymentEndpoints> = {
  listPaymentMethods: (ctx, { caller }) => methodsOf(ctx, caller.id),
};
