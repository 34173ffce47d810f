// The one source of time for every rule and deadline.

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
