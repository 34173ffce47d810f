// Where her next ride starts: the place that she chose, or else where she is.
import type { Point } from '@ohtli/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { queryCache } from '../api/cache';
import { cityQuery, placeAtQuery } from '../api/places';
import { useRideDraft } from '../store/ride';
import { useWhereabouts } from '../store/whereabouts';

export function usePickup() {
  const chosen = useRideDraft(({ pickup }) => pickup);
  const here = useWhereabouts(({ lately }) => lately);
  const enabled = useIsFocused();
  const spot = chosen ?? here;
  const { data: city } = useQuery({ ...cityQuery(spot), enabled });
  const outside = spot !== undefined && city === null;
  const named = useQuery({
    ...placeAtQuery(!chosen && city ? here : undefined),
    enabled,
  });

  /** Waits for the street's name if need be. Nothing if she must type a pickup. */
  async function resolve(): Promise<Point | undefined> {
    if (chosen) return chosen;
    if (!here || outside) return undefined;
    const { name } = await queryCache.fetchQuery(placeAtQuery(here));
    return { ...here, address: name };
  }

  return {
    spot,
    chosen,
    city: (spot && city) ?? undefined,
    /** Outside every city that Ohtli serves. */
    outside,
    address: chosen?.address ?? named.data?.name,
    resolve,
  };
}
