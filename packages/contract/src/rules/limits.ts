// The sizes and waits that the app, the server and the docs agree on.

export const LIMITS = {
  bodyBytes: 64 * 1024,
  socketMessageBytes: 16 * 1024,
  uploadBytes: 20 * 1024 * 1024,
  nameLength: 100,
  searchLength: 200,
  addressLength: 300,
  noteLength: 1000,
  supportMessageLength: 5000,
  ticketReplies: 100,
  emergencyContacts: 5,
  /** Saved places besides home and work. */
  namedPlaces: 10,
  bookings: 10,
  savedMethods: 10,
  unpaidTrips: 3,
  pageSize: 20,
  codeDigits: 6,
  pinDigits: 4,
  wrongPins: 5,
  linksPerTrip: 50,
} as const;

export const MINUTE_S = 60;
export const HOUR_S = 60 * MINUTE_S;
export const DAY_S = 24 * HOUR_S;

/** In seconds. */
export const WAITS = {
  codeLife: 5 * MINUTE_S,
  codeResend: 30,
  quoteLife: 5 * MINUTE_S,
  approval: 10 * MINUTE_S,
  search: 3 * MINUTE_S,
  offer: 15,
  freeCancellation: 2 * MINUTE_S,
  bookingEarliest: 30 * MINUTE_S,
  bookingLatest: 7 * DAY_S,
  bookingDispatch: 15 * MINUTE_S,
  rating: 7 * DAY_S,
  silenceWhileFree: 30,
  silenceBeforePickup: 3 * MINUTE_S,
  silenceDuringRide: 10 * MINUTE_S,
  standstill: 8 * MINUTE_S,
  checkInAnswer: 3 * MINUTE_S,
  watcherQuestion: 2 * MINUTE_S,
  safeArrival: 5 * MINUTE_S,
  linkAfterTrip: HOUR_S,
} as const;
