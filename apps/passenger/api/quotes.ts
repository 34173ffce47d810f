// Fares for a ride, and a fresh one in place of one that has expired.
import type { InputOf, Quote } from '@ohtli/contract';
import { queryOptions } from '@tanstack/react-query';
import { isRefusal } from '../utils/failures';
import { queryCache } from './cache';
import { call } from './client';

export const quotesQuery = (ride: InputOf<'createQuotes'>) =>
  queryOptions({
    queryKey: ['quotes', ride],
    queryFn: () => call('createQuotes', ride),
    // Fares never change under her finger, and are never reused for a later ride.
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: 0,
  });

async function sameRideToday(old: Quote): Promise<Quote | undefined> {
  const { pickup, dropoff, scheduledFor } = old;
  const { quotes } = await call('createQuotes', {
    pickup,
    dropoff,
    scheduledFor,
  });
  return quotes.find((quote) => quote.vehicleTypeId === old.vehicleTypeId);
}

/** Throws `failure` again, unless the quote's age is what caused it. */
export async function renewedQuote(
  old: Quote,
  failure: unknown
): Promise<Quote> {
  let fresh: Quote | undefined;
  if (isRefusal(failure, 'quote_expired')) fresh = failure.body.quote as Quote;
  // In time the server forgets an expired quote, and can't renew it.
  else if (isRefusal(failure, 'not_found')) fresh = await sameRideToday(old);
  if (!fresh) throw failure;
  void queryCache.invalidateQueries({ queryKey: ['quotes'] });
  return fresh;
}
