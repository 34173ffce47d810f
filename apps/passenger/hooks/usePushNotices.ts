// A notice that she taps opens its trip.
import { useEffect } from 'react';
import { useServices } from '../contexts/services';
import { useScreens } from './useScreens';

export function usePushNotices(): void {
  const { push, crashes } = useServices();
  const screens = useScreens();
  useEffect(() => void push?.register().catch(crashes.report), [push, crashes]);
  useEffect(
    () =>
      push?.onMessage(({ tripId }) => screens.startOver('Trip', { tripId })),
    [push, screens]
  );
}
