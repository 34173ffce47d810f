// Places, and what the service offers at them.
import type { InputOf, LatLng } from '@ohtli/contract';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';
import { kept, queryCache } from './cache';
import { call } from './client';

/** Rounded, so that a GPS's jitter asks nothing new. */
const roughly = (spot: LatLng | undefined, decimals: number) =>
  spot && {
    lat: Number(spot.lat.toFixed(decimals)),
    lng: Number(spot.lng.toFixed(decimals)),
  };

const TEN_METRES = 4;
const A_BLOCK = 3;

export function cityQuery(spot?: LatLng) {
  const at = roughly(spot, TEN_METRES);
  return queryOptions({
    queryKey: ['city', at],
    queryFn: at ? () => call('getCityAt', at) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function placeAtQuery(spot?: LatLng) {
  const at = roughly(spot, TEN_METRES);
  return queryOptions({
    queryKey: ['place-at', at],
    queryFn: at ? () => call('getPlaceAt', at) : skipToken,
    staleTime: Infinity,
  });
}

export function nearbyCarsQuery(spot?: LatLng) {
  const at = roughly(spot, A_BLOCK);
  return queryOptions({
    queryKey: ['nearby-cars', at],
    queryFn: at ? () => call('listNearbyCars', at) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: 4000,
    staleTime: 0,
  });
}

/** Each text has its own key, so a slow reply never replaces a newer one. */
export function placeSearchQuery(q: string, spot?: LatLng) {
  const near = roughly(spot, A_BLOCK);
  return queryOptions({
    queryKey: ['places', q, near],
    queryFn: q ? () => call('searchPlaces', { q, ...near }) : skipToken,
    placeholderData: q ? keepPreviousData : undefined,
  });
}

export const recentPlacesQuery = queryOptions({
  ...kept,
  queryKey: ['recent-places'],
  queryFn: () => call('listRecentPlaces'),
});

export const savedPlacesQuery = queryOptions({
  ...kept,
  queryKey: ['saved-places'],
  queryFn: () => call('listSavedPlaces'),
});

export async function savePlace(place: InputOf<'savePlace'>): Promise<void> {
  await call('savePlace', place);
  await queryCache.invalidateQueries(savedPlacesQuery);
}

export async function removeSavedPlace(id: string): Promise<void> {
  await call('removeSavedPlace', { id });
  await queryCache.invalidateQueries(savedPlacesQuery);
}
