// Tells a change in a trip to screen readers, and the good ones to her hand,
// whichever screen she is on.
import type { Trip, TripStatus } from '@ohtli/contract';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { onStatusChange } from '../api/trips';
import { useRideBookmark } from '../store/ride';
import { statusName } from '../utils/labels';
import { toastLeading } from '../utils/toast';
import { useScreens } from './useScreens';

const TAPPED: TripStatus[] = ['driver_assigned', 'driver_arrived'];
/** She must act on these, and is sent no text while the app is open. */
const PRESSING: TripStatus[] = [
  'driver_arrived',
  'completed',
  'no_driver',
  'cancelled_by_driver',
];

export function useTripCues(): void {
  const screens = useScreens();
  useEffect(() => {
    function cue(trip: Trip) {
      const { id: tripId, status } = trip;
      AccessibilityInfo.announceForAccessibility(statusName(trip));
      if (TAPPED.includes(status)) void Haptics.notificationAsync();
      const onScreen = useRideBookmark.getState().openTripId === tripId;
      if (PRESSING.includes(status) && !onScreen)
        toastLeading(statusName(trip), () =>
          screens.startOver('Trip', { tripId })
        );
    }
    return onStatusChange(cue);
  }, [screens]);
}
