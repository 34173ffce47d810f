// Her payment methods, what became of her money, and what she owes.
import { processedKindField, type paymentEndpoints } from '@ohtli/contract';
import { cardFormFor } from '../services/payments/card-form';
import { duesOf } from '../services/payments/dues';
import {
  describeMethod,
  makeDefault,
  methodsOf,
  removeMethod,
} from '../services/payments/methods';
import { payDebt } from '../services/payments/pay-due';
import { moneyOfTrip } from '../services/payments/receipts';
import { beginSetup, finishSetup } from '../services/payments/setups';
import type { Controller } from './handler';

export const paymentsController: Controller<typeof paymentEndpoints> = {
  listPaymentMethods: async (ctx, { caller }) =>
    (await methodsOf(ctx, caller.id)).map(describeMethod),
  listAddableKinds: (ctx) => (ctx.processor ? processedKindField.options : []),
  beginPaymentSetup: (ctx, { caller, input }) => beginSetup(ctx, caller, input),
  finishPaymentSetup: (ctx, { caller, input }) =>
    finishSetup(ctx, caller.id, input.setupId),
  chooseDefaultMethod: (ctx, { caller, input }) =>
    makeDefault(ctx, caller.id, input.id),
  removePaymentMethod: (ctx, { caller, input }) =>
    removeMethod(ctx, caller.id, input.id),
  getCardForm: (ctx, { input }) => cardFormFor(ctx, input.id),
  getTripMoney: (ctx, { caller, input }) =>
    moneyOfTrip(ctx, caller.id, input.id),
  listDues: (ctx, { caller }) => duesOf(ctx, caller),
  payDue: (ctx, { caller, input }) => payDebt(ctx, caller, input),
};
