// Gets a link and hands it to the share sheet or the clipboard.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  createShareLink,
  shareLinksQuery,
  standbyLinkQuery,
} from '../api/share-links';
import { Unanswered } from '../utils/failures';
import { toastFailure } from '../utils/toast';

export function useLinkHandover(
  tripId: string,
  handOver: (url: string) => void
) {
  const { data: working } = useQuery(shareLinksQuery(tripId));
  const { data: standby } = useQuery(standbyLinkQuery(tripId));
  const made = useRef<{ id: string; url: string }>(undefined);

  async function linkToGive() {
    // A second tap gives the same link, unless she has revoked it.
    if (made.current && working?.some(({ id }) => id === made.current?.id))
      return made.current;
    try {
      return (made.current = await createShareLink(tripId));
    } catch (error) {
      if (error instanceof Unanswered && standby) return standby;
      throw error;
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: linkToGive,
    onSuccess: ({ url }) => handOver(url),
    onError: toastFailure,
  });
  return { onPress: mutate, busy: isPending };
}
