// The life of a trip: its statuses and the one table of moves between them.

export const TRIP_STATUSES = [
  'quoted',
  'requested',
  'scheduled',
  'searching',
  'driver_assigned',
  'driver_arrived',
  'in_progress',
  'completed',
  'cancelled_by_passenger',
  'cancelled_by_driver',
  'no_driver',
] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

const BEFORE_BOARDING = [
  'searching', // the driver's first cancellation
  'cancelled_by_driver',
  'cancelled_by_passenger',
] as const;

const MOVES: Record<TripStatus, readonly TripStatus[]> = {
  quoted: ['requested', 'scheduled'],
  requested: ['searching', 'cancelled_by_passenger'],
  scheduled: ['searching', 'cancelled_by_passenger'],
  searching: ['driver_assigned', 'no_driver', 'cancelled_by_passenger'],
  driver_assigned: ['driver_arrived', ...BEFORE_BOARDING],
  driver_arrived: ['in_progress', ...BEFORE_BOARDING],
  in_progress: ['completed'],
  completed: [],
  cancelled_by_passenger: [],
  cancelled_by_driver: [],
  no_driver: [],
};

export const DRIVEN_STATUSES: readonly TripStatus[] = [
  'driver_assigned',
  'driver_arrived',
  'in_progress',
];
export const LIVE_STATUSES: readonly TripStatus[] = [
  'searching',
  ...DRIVEN_STATUSES,
];

export const canMove = (from: TripStatus, to: TripStatus): boolean =>
  MOVES[from].includes(to);

export const hasEnded = (status: TripStatus): boolean =>
  MOVES[status].length === 0;

export const isLive = (status: TripStatus): boolean =>
  LIVE_STATUSES.includes(status);

/** A driver is on the way, waiting, or driving her. */
export const isDriven = (status: TripStatus): boolean =>
  DRIVEN_STATUSES.includes(status);
