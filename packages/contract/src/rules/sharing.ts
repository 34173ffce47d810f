// Where a shared trip's page is, and when a trip is shared unasked.

/** A link is the server's address, this, a slash and the token. */
export const SHARED_TRIP_PATH = '/t';

export const EMERGENCY_NUMBER = '911';

export const AUTO_SHARE_MODES = ['never', 'night', 'always'] as const;
export type AutoShareMode = (typeof AUTO_SHARE_MODES)[number];

/** Hours of the day, in the city's time. */
export const NIGHT = { from: 20, until: 6 } as const;

export const sharesAtHour = (mode: AutoShareMode, hour: number): boolean =>
  mode === 'always' ||
  (mode === 'night' && (hour >= NIGHT.from || hour < NIGHT.until));
