// Her payment methods, what became of her money, and what she owes.
import type {
  Due,
  InputOf,
  ListedMethod,
  ProcessedKind,
} from '@ohtli/contract';
import { queryOptions } from '@tanstack/react-query';
import { isRefusal } from '../utils/failures';
import { profileQuery } from './account';
import { kept, queryCache } from './cache';
import { call, outside } from './client';

export const payMethodsQuery = queryOptions({
  ...kept,
  queryKey: ['payment-methods'],
  queryFn: () => call('listPaymentMethods'),
});

export const addableKindsQuery = queryOptions({
  ...kept,
  queryKey: ['addable-kinds'],
  queryFn: () => call('listAddableKinds'),
});

/** Null if she left the browser without finishing. */
export async function addPayMethod(
  kind: ProcessedKind
): Promise<ListedMethod | null> {
  const { returnUrl, visit } = outside().browser;
  const { id, url } = await call('beginPaymentSetup', { kind, returnUrl });
  const cameBackBy = url && (await visit(url));
  // She may have finished and then closed the browser, so the server is asked.
  const method = await call('finishPaymentSetup', { setupId: id }).catch(
    (error: unknown) => {
      const gaveUp = !cameBackBy?.includes('outcome=done');
      if (gaveUp && isRefusal(error, 'setup_unapproved')) return null;
      throw error;
    }
  );
  await queryCache.invalidateQueries(payMethodsQuery);
  return method;
}

export async function chooseDefaultMethod(id: string): Promise<void> {
  await call('chooseDefaultMethod', { id });
  await queryCache.invalidateQueries(profileQuery);
}

export async function removePayMethod(id: string): Promise<void> {
  await call('removePaymentMethod', { id });
  await Promise.all([
    queryCache.invalidateQueries(payMethodsQuery),
    queryCache.invalidateQueries(profileQuery),
  ]);
}

/** If the payment needs her approval, takes her to give it and pays again. */
export async function withApproval<Reply>(
  pay: (returnUrl: string) => Promise<Reply>
): Promise<Reply> {
  const { returnUrl, visit } = outside().browser;
  try {
    return await pay(returnUrl);
  } catch (error) {
    if (!isRefusal(error, 'approval_required')) throw error;
    await visit(String(error.body.url));
    return pay(returnUrl);
  }
}

const MONEY = ['money'];
const POLL_WHILE_PAYING_MS = 1500;
const isPaying = (due?: Due | null) => due?.state === 'paying';

export const tripMoneyQuery = (id: string) =>
  queryOptions({
    ...kept,
    queryKey: [...MONEY, 'trip', id],
    queryFn: () => call('getTripMoney', { id }),
    refetchInterval: ({ state }) =>
      isPaying(state.data?.due) && POLL_WHILE_PAYING_MS,
  });

export const duesQuery = queryOptions({
  ...kept,
  queryKey: [...MONEY, 'dues'],
  queryFn: () => call('listDues'),
  staleTime: 0,
  refetchInterval: ({ state }) =>
    !!state.data?.some(isPaying) && POLL_WHILE_PAYING_MS,
});

export const payDue = (payment: InputOf<'payDue'>): Promise<null> =>
  withApproval((returnUrl) =>
    call('payDue', { ...payment, returnUrl })
  ).finally(() => queryCache.invalidateQueries({ queryKey: MONEY }));
