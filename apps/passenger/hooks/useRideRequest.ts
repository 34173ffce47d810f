// Requests a quoted ride. An expired quote comes back for her to confirm.
import type { InputOf, Quote } from '@ohtli/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { queryCache } from '../api/cache';
import { withApproval } from '../api/payments';
import { requestTrip } from '../api/trips';
import { isRefusal } from '../utils/failures';
import { useShowNewTrip } from './useNewTrip';

type Order = Omit<InputOf<'requestTrip'>, 'quoteId'>;

export function useRideRequest(firstQuote: Quote) {
  const [quote, setQuote] = useState(firstQuote);

  const request = useMutation({
    mutationFn: (order: Order) =>
      withApproval((returnUrl) =>
        requestTrip({ ...order, quoteId: quote.id, returnUrl })
      ),
    onSuccess: useShowNewTrip(),
    onError(error) {
      if (!isRefusal(error, 'quote_expired')) return;
      setQuote(error.body.quote as Quote);
      void queryCache.invalidateQueries({ queryKey: ['quotes'] });
    },
  });

  const expired = isRefusal(request.error, 'quote_expired');
  return {
    quote,
    send: request.mutate,
    busy: request.isPending,
    /** `quote` is a fresh one, which she has yet to confirm. */
    expired,
    failure: expired ? null : request.error,
    dismiss: request.reset,
  };
}
