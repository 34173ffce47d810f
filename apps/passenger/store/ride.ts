// The ride that she is putting together, and the one that she is on.
import type { Point } from '@ohtli/contract';
import { create } from 'zustand';
import { hersAlone, keptStore } from './kept';

interface RideDraft {
  /** Null for wherever she is. */
  pickup: Point | null;
  /** Null for her default. */
  paymentMethodId: string | null;
  /** Null for now. */
  scheduledFor: string | null;
}

export const useRideDraft = hersAlone(
  create<RideDraft>(() => ({
    pickup: null,
    paymentMethodId: null,
    scheduledFor: null,
  }))
);

export const clearRideDraft = (): void =>
  useRideDraft.setState(useRideDraft.getInitialState());

interface RideBookmark {
  /** Requested, with no answer yet. Its trip may exist all the same. */
  unansweredQuoteId: string | null;
  /** On screen now, so reopening the app returns to it. */
  openTripId: string | null;
}

export const useRideBookmark = hersAlone(
  keptStore<RideBookmark>('ride', { unansweredQuoteId: null, openTripId: null })
);
