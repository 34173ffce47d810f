// Where she is, as far as the phone will say.
import type { LatLng } from '@ohtli/contract';
import { create } from 'zustand';
import { hersAlone } from './kept';

interface Whereabouts {
  status: 'locating' | 'found' | 'denied' | 'unavailable';
  here?: LatLng;
  /** Follows `here` every few seconds. It is what the server is asked about. */
  lately?: LatLng;
}

export const useWhereabouts = hersAlone(
  create<Whereabouts>(() => ({ status: 'locating' }))
);
