// Times as a city's clocks show them, whatever zone the phone is set to.
import type { Moment, TripSummary } from '@ohtli/contract';
import dayjs from 'dayjs';
import 'dayjs/locale/es';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import i18next, { t } from 'i18next';

dayjs.extend(utc);
dayjs.extend(timezone);

/** `Madrid`: whose time the phone keeps, if its clock differs from a city's. */
export function phoneZoneUnlike(utcOffsetMin: number): string | undefined {
  if (dayjs().utcOffset() === utcOffsetMin) return undefined;
  return dayjs.tz.guess().replace(/.*\//, '').replace(/_/g, ' ');
}

/** Read its fields as they are: they are the city's, though labelled UTC. */
export const wallClock = (at: Moment, utcOffsetMin: number) =>
  dayjs.utc(at).add(utcOffsetMin, 'minute').locale(i18next.language);

/** `6:19 p.m.` */
export function clockText(at: Moment, utcOffsetMin: number): string {
  const time = wallClock(at, utcOffsetMin);
  return `${time.format('h:mm')}\u00a0${time.hour() < 12 ? 'a.m.' : 'p.m.'}`;
}

/** `Hoy, 6:19 p.m.` or `mar. 5 ene, 8:15 a.m.` */
export function dayAndClockText(
  at: Moment,
  utcOffsetMin: number,
  now: Moment
): string {
  const day = wallClock(at, utcOffsetMin).startOf('day');
  const today = wallClock(now, utcOffsetMin).startOf('day');
  const named = [
    t('common.yesterday'),
    t('common.today'),
    t('common.tomorrow'),
  ][day.diff(today, 'day') + 1];
  const format = t(
    day.year() === today.year() ? 'common.dayFormat' : 'common.dayAndYearFormat'
  );
  return `${named ?? day.format(format)}, ${clockText(at, utcOffsetMin)}`;
}

/** When a ride is booked for, or else when she asked for it. */
export const rideTimeText = (trip: TripSummary, now: Moment): string =>
  dayAndClockText(
    trip.scheduledFor ?? trip.requestedAt,
    trip.utcOffsetMin,
    now
  );

/** For what belongs to no city, such as a message. */
export const phoneTimeText = (at: Moment, now: Moment): string =>
  dayAndClockText(at, -new Date(at).getTimezoneOffset(), now);
