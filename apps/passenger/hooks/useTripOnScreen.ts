// The trip that she is watching. It is bookmarked while it is on screen, and
// its end leads her on.
import { pesos } from '@ohtli/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useRideBookmark } from '../store/ride';
import { toastDone } from '../utils/toast';
import { useScreens } from './useScreens';
import { useTrip } from './useTrip';

export function useTripOnScreen(tripId: string) {
  const { t } = useTranslation();
  const screens = useScreens();
  const focused = useIsFocused();
  const query = useTrip(tripId);
  const { status, cancelFee = 0 } = query.data ?? {};

  useEffect(() => {
    useRideBookmark.setState({ openTripId: tripId });
    return () => void useRideBookmark.setState({ openTripId: null });
  }, [tripId]);

  const leadOn = useEffectEvent(() => {
    if (status === 'completed') screens.replace('TripComplete', { tripId });
    if (status !== 'cancelled_by_passenger') return;
    toastDone(
      cancelFee
        ? t('trip.cancelledWithFee', { fee: pesos(cancelFee) })
        : t('trip.cancelledFree')
    );
    screens.goHome();
  });
  useEffect(() => {
    if (focused) leadOn();
  }, [focused, status]);

  return query;
}
