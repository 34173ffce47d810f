// The fares for a ride, her choice among them, and the step on to Confirm.
import {
  isParcel,
  parcelDetails,
  type Parcel,
  type Quote,
} from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { cityQuery } from '../api/places';
import { quotesQuery } from '../api/quotes';
import { useIsOffline } from '../store/connection';
import { useRideDraft } from '../store/ride';
import type { Routes } from '../types/routes';
import { useCheckedForm } from './useCheckedForm';
import { usePayMethod } from './usePayMethod';
import { useScreens } from './useScreens';

const NO_PARCEL = {
  parcelRecipientName: '',
  parcelRecipientPhone: '',
  parcelNotes: '',
};

export function useRideOptions({
  pickup,
  dropoff,
  vehicleCode,
  parcel: earlierParcel,
}: Routes['RideOptions']) {
  const screens = useScreens();
  const offline = useIsOffline();
  const scheduledFor = useRideDraft((draft) => draft.scheduledFor);
  const fares = useQuery(quotesQuery({ pickup, dropoff, scheduledFor }));
  // Known even when the fares are refused, so that she can change their time.
  const pickupCity = useQuery(cityQuery(pickup)).data ?? undefined;
  const { quotes = [], city = pickupCity } = fares.data ?? {};
  const [code, setCode] = useState(vehicleCode);
  const quote =
    quotes.find(({ vehicleType }) => vehicleType.code === code) ?? quotes[0];
  const method = usePayMethod(city);

  function confirm(parcel?: Parcel) {
    if (!quote || !city) return;
    screens.navigate('Confirm', { quote, city, parcel });
  }
  const parcelForm = useCheckedForm(
    parcelDetails,
    earlierParcel ?? NO_PARCEL,
    confirm
  );
  const sendsParcel = !!quote && isParcel(quote);

  return {
    fares,
    city,
    quote,
    choose: (chosen: Quote) => setCode(chosen.vehicleType.code),
    ready: !!quote && !!method && !offline,
    sendsParcel,
    parcelForm,
    proceed: sendsParcel ? parcelForm.submit : () => confirm(),
  };
}
