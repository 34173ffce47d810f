// A time that she picked and never booked goes once it is too late to book.
import { secondsBetween, WAITS } from '@ohtli/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRideDraft } from '../store/ride';
import { useServerNow } from './useServerNow';

/** Only on the screen that calls it, so that no fare changes under her finger. */
export function useLapsingSchedule(): void {
  const scheduledFor = useRideDraft((draft) => draft.scheduledFor);
  const now = useServerNow(20_000);
  const lapsed =
    useIsFocused() &&
    !!scheduledFor &&
    secondsBetween(now, scheduledFor) < WAITS.bookingEarliest;
  useEffect(() => {
    if (lapsed) useRideDraft.setState({ scheduledFor: null });
  }, [lapsed]);
}
