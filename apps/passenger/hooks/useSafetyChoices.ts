// Her safety choices. A change shows at once, and goes back if it isn't saved.
import { useMutation, useQuery } from '@tanstack/react-query';
import { safetyQuery, saveSafety } from '../api/safety';
import { toastFailure } from '../utils/toast';

export function useSafetyChoices() {
  const { data } = useQuery(safetyQuery);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: saveSafety,
    onError: toastFailure,
    // Quick taps reach the server in order.
    scope: { id: 'safety' },
  });
  return {
    choices: data && { ...data, ...(isPending && variables) },
    change: mutate,
  };
}
