// Requests a quoted ride. An expired quote comes back for her to confirm.
import type { InputOf, Quote } from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { withApproval } from '../api/payments';
import { renewedQuote } from '../api/quotes';
import { requestTrip } from '../api/trips';
import { useShowNewTrip } from './useNewTrip';

type Order = Omit<InputOf<'requestTrip'>, 'quoteId'>;

export function useRideRequest(firstQuote: Quote) {
  const showNewTrip = useShowNewTrip();
  const [quote, setQuote] = useState(firstQuote);

  const request = useMutation({
    mutationFn: (order: Order) =>
      withApproval((returnUrl) =>
        requestTrip({ ...order, quoteId: quote.id, returnUrl })
      ).catch(async (error: unknown) => {
        setQuote(await renewedQuote(quote, error));
        return null;
      }),
    onSuccess: (trip) => trip && showNewTrip(trip),
  });

  return {
    quote,
    send: request.mutate,
    busy: request.isPending,
    /** `quote` is a fresh one, which she has yet to confirm. */
    expired: request.data === null,
    failure: request.error,
    dismiss: request.reset,
  };
}
