// Each followed car's latest position. It is kept apart from its trip, so that
// a position redraws only the car and its ETA.
import type { CarPosition, Trip } from '@ohtli/contract';
import { create } from 'zustand';
import { hersAlone } from './kept';

const usePositions = hersAlone(
  create<Record<string, CarPosition | null>>(() => ({}))
);

/** After a cold start, the position that was cached with the trip. */
export const useCarPosition = (trip: Trip): CarPosition | null =>
  usePositions((positions) => positions[trip.id] ?? trip.position);

export function notePosition(position: CarPosition): void {
  const known = usePositions.getState()[position.tripId];
  if (known && known.at >= position.at) return;
  usePositions.setState({ [position.tripId]: position });
}

/** A new version may have another driver or stop, so its position always counts. */
export function resetPosition({ id, position }: Trip): void {
  usePositions.setState({ [id]: position });
}
