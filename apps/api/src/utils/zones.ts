// Time zones are resolved here, and phones are sent plain offsets.

const formats = new Map<string, Intl.DateTimeFormat>();

export function utcOffsetMin(timeZone: string, at: Date): number {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    formats.set(timeZone, format);
  }
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(format.format(at)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export const localHour = (timeZone: string, at: Date): number =>
  new Date(at.getTime() + utcOffsetMin(timeZone, at) * 60_000).getUTCHours();

/** As `2027-01-31`. */
export const localDay = (timeZone: string, at: Date): string =>
  at.toLocaleDateString('sv', { timeZone });

const MINUTE_MS = 60_000;
// Past the furthest booking, and far less than the months between two changes.
const LOOK_AHEAD_MIN = 10 * 24 * 60;

/** A zone's offset now, and its change if one comes within ten days. */
export function clockOf(timeZone: string, now: Date) {
  const offsetIn = (minute: number) =>
    utcOffsetMin(timeZone, new Date(minute * MINUTE_MS));
  let before = Math.floor(now.getTime() / MINUTE_MS);
  let after = before + LOOK_AHEAD_MIN;
  const [present, coming] = [offsetIn(before), offsetIn(after)];
  if (present === coming) return { utcOffsetMin: present, clockChange: null };

  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (offsetIn(middle) === present) before = middle;
    else after = middle;
  }
  return {
    utcOffsetMin: present,
    clockChange: { at: new Date(after * MINUTE_MS), utcOffsetMin: coming },
  };
}
