// Her payment methods.
import { queryOptions } from '@tanstack/react-query';
import { kept } from './cache';
import { call } from './client';

export const payMethodsQuery = queryOptions({
  ...kept,
  queryKey: ['payment-methods'],
  queryFn: () => call('listPaymentMethods'),
});
