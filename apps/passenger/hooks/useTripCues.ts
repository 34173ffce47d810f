// Tells a change in the trip to screen readers, and the good ones to her hand.
import type { TripStatus, TripSummary } from '@ohtli/contract';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { statusName } from '../utils/labels';

const TAPPED: TripStatus[] = ['driver_assigned', 'driver_arrived'];

export function useTripCues(trip?: TripSummary): void {
  const told = useRef(trip?.status);
  useEffect(() => {
    const before = told.current;
    told.current = trip?.status;
    if (!trip || !before || before === trip.status) return;
    AccessibilityInfo.announceForAccessibility(statusName(trip));
    if (TAPPED.includes(trip.status)) void Haptics.notificationAsync();
  }, [trip]);
}
