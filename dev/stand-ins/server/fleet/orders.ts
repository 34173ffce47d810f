// What the simulated fleet can be told to do.

/** Do whole trips; accept, then wait; or go offline and fall silent. */
export const FLEET_MODES = ['drive', 'hold', 'off'] as const;

export interface FleetOrders {
  mode: (typeof FLEET_MODES)[number];
  /** How many times faster than life a trip is driven. */
  speed: number;
}
