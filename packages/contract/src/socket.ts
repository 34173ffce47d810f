// The live feed: where it is, how it closes, and what the server sends on it.
import type { RefusalBody } from './endpoint';
import type { Shift } from './schemas/drivers';
import type { SharedTrip } from './schemas/sharing';
import type { CarPosition, Trip } from './schemas/trips';

export const SOCKET_PATH = '/api/v1/live';

/** The close code for a token that is no good. Reconnect after any other. */
export const SOCKET_REJECTED = 4401;

export type ServerEvent =
  | { type: 'ready' }
  | { type: 'pong'; now: number }
  | { type: 'refused'; error: RefusalBody }
  | { type: 'trip'; trip: Trip }
  | { type: 'shared'; shared: SharedTrip }
  | { type: 'position'; position: CarPosition }
  | { type: 'shift'; shift: Shift };
