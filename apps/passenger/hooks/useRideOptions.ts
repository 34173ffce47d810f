// The fares for a ride, her choice among them, and the step on to Confirm.
import type { Quote } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { quotesQuery } from '../api/trips';
import { useIsOffline } from '../store/connection';
import { useRideDraft } from '../store/ride';
import type { Routes } from '../types/routes';
import { usePayMethod } from './usePayMethod';
import { useScreens } from './useScreens';

export function useRideOptions({
  pickup,
  dropoff,
  vehicleCode,
}: Routes['RideOptions']) {
  const screens = useScreens();
  const offline = useIsOffline();
  const scheduledFor = useRideDraft((draft) => draft.scheduledFor);
  const fares = useQuery(quotesQuery({ pickup, dropoff, scheduledFor }));
  const { quotes = [], city } = fares.data ?? {};
  const [code, setCode] = useState(vehicleCode);
  const quote =
    quotes.find(({ vehicleType }) => vehicleType.code === code) ?? quotes[0];
  const method = usePayMethod(city);

  function proceed() {
    if (!quote || !city) return;
    screens.navigate('Confirm', { quote, city });
  }

  return {
    fares,
    quote,
    choose: ({ vehicleType }: Quote) => setCode(vehicleType.code),
    ready: !!quote && !!method && !offline,
    proceed,
  };
}
