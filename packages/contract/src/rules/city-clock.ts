// A city's clocks, from offsets that the server sends. Phones differ in what
// they know of time zones, so none is asked.
import { addSeconds, secondsBetween, type Moment } from './time';

export interface CityClock {
  utcOffsetMin: number;
  clockChange: { at: Moment; utcOffsetMin: number } | null;
}

export function offsetAt(
  { utcOffsetMin, clockChange }: CityClock,
  moment: Moment
): number {
  const changed = clockChange && secondsBetween(clockChange.at, moment) >= 0;
  return changed ? clockChange.utcOffsetMin : utcOffsetMin;
}

/** What the city's clocks show at a moment, held in a Date's UTC fields. */
export const wallTimeAt = (clock: CityClock, moment: Moment): Date =>
  addSeconds(moment, offsetAt(clock, moment) * 60);

/**
 * When the clocks show `wallTime`: the first time if they show it twice, and
 * null if they skip it.
 */
export function instantOf(clock: CityClock, wallTime: Date): Date | null {
  for (const { utcOffsetMin } of [clock, clock.clockChange ?? clock]) {
    const instant = addSeconds(wallTime, -utcOffsetMin * 60);
    if (offsetAt(clock, instant) === utcOffsetMin) return instant;
  }
  return null;
}
