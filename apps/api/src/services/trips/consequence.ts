// The shape of a move, and of what follows from one.
import type { TripStatus } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type {
  TripActor,
  TripRecord,
  TripRow,
} from '../../database/models/trips';
import type { Context } from '../context';

export interface Move {
  to: TripStatus;
  actor: TripActor;
  /** Why, for the trip's history. */
  note?: string | null;
  /** Other columns that change with the status. */
  changes?: Partial<TripRow>;
}

/**
 * Runs in the move's transaction, with the trip locked and already moved. It
 * calls no outside service: it queues a job for that.
 */
export type Consequence = (
  ctx: Context,
  trip: TripRecord,
  move: Move & { from: TripStatus },
  tx: Tx
) => Promise<void>;
