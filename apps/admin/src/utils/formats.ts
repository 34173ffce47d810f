// Times, numbers and ids as an operator reads them.
import { addSeconds } from '@ohtli/contract';
import i18next from 'i18next';

const locale = () => (i18next.language === 'en' ? 'en-US' : 'es-MX');

/** In a city's time if given its offset, or else in the browser's. */
const formatter =
  (parts: Intl.DateTimeFormatOptions) => (at: string, utcOffsetMin?: number) =>
    addSeconds(at, (utcOffsetMin ?? 0) * 60).toLocaleString(locale(), {
      ...parts,
      hourCycle: 'h23',
      timeZone: utcOffsetMin === undefined ? undefined : 'UTC',
    });

export const momentText = formatter({
  dateStyle: 'medium',
  timeStyle: 'short',
});
export const clockText = formatter({ timeStyle: 'medium' });
export const dayText = (day: string) =>
  formatter({ dateStyle: 'medium' })(day, 0);
export const monthText = (month: string) =>
  formatter({ year: 'numeric', month: 'long' })(month, 0);

export const numberText = (value: number): string =>
  value.toLocaleString(locale(), { maximumFractionDigits: 1 });

export const hourText = (hour: number): string =>
  `${String(hour).padStart(2, '0')}:00`;

/** Enough of an id to search by. */
export const shortId = (id: string): string => id.slice(0, 8).toUpperCase();
