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
