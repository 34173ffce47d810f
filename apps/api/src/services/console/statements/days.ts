// A statement's dates, as the bank wrote them or a spreadsheet rewrote them.
import { addSeconds, DAY_S, secondsBetween } from '@ohtli/contract';
import { DATE_ORDERS, type DateOrder } from '@ohtli/contract/console';
import { Refusal } from '../../../errors/refusal';

export interface DateClues {
  now: Date;
  dateOrder?: DateOrder;
}

const MONTHS = 'ene|jan feb mar abr|apr may jun jul ago|aug sep oct nov dic|dec'
  .split(' ')
  .map((names) => new RegExp(`(?<![a-z])(${names})`, 'i'));

const TIME_OF_DAY = /[ T]\d\d?:\d\d.*/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
// A bank dates a long weekend's transfers on its next working day.
const POSTDATED_S = 5 * DAY_S;

/** Year, month and day. */
function partsOf(
  text: string,
  order: DateOrder
): (string | number | undefined)[] {
  const numbers = text.match(/\d+/g) ?? [];
  const named = MONTHS.findIndex((month) => month.test(text)) + 1;
  const [first, second, third] =
    numbers.length === 1
      ? (
          /^(20\d\d)([01]\d)(\d\d)$/.exec(text) ??
          /^(\d\d?)(\d\d)(\d{4})$/.exec(text) ??
          []
        ).slice(1)
      : numbers;
  const yearFirst = first?.length === 4;
  if (named) return yearFirst ? [first, named, second] : [second, named, first];
  if (yearFirst) return [first, second, third];
  return order === 'day_first'
    ? [third, second, first]
    : [third, first, second];
}

/** As `2027-01-31`, or null if there is no such day. */
function dayIn(cell: string, order: DateOrder): string | null {
  const text = cell.replace(TIME_OF_DAY, '');
  if (/^[4-7]\d{4}([.,]\d+)?$/.test(text)) {
    return addSeconds(SPREADSHEET_DAY_ZERO, parseInt(text) * DAY_S)
      .toISOString()
      .slice(0, 10);
  }
  const [year = NaN, month = NaN, day] = partsOf(text, order).map(Number);
  const date = new Date(
    Date.UTC(year < 100 ? 2000 + year : year, month - 1, day)
  );
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && date.toISOString().startsWith('20')
    ? date.toISOString().slice(0, 10)
    : null;
}

const spanOf = (days: string[]) => {
  const sorted = days.toSorted();
  return secondsBetween(sorted[0] ?? 0, sorted.at(-1) ?? 0);
};

/** One order of day and month holds for the whole file. */
export function daysOf(
  rows: { line: number; date: string }[],
  { now, dateOrder }: DateClues
): string[] {
  const latest = addSeconds(now, POSTDATED_S).toISOString();
  const readings = (dateOrder ? [dateOrder] : DATE_ORDERS).map((order) =>
    rows
      .map(({ date }) => dayIn(date, order))
      .map((day) => (day && day <= latest ? day : null))
  );
  const [usual, other] = readings.filter(
    (days): days is string[] => !days.includes(null)
  );

  if (!usual) {
    const furthest = Math.max(...readings.map((days) => days.indexOf(null)));
    const { line = 0, date = '' } = rows[furthest] ?? {};
    throw new Refusal('statement_bad_date', { values: { line, cell: date } });
  }
  // Mexican banks put the day first. Doubt it only if the other order gathers
  // the movements into fewer days.
  if (other && spanOf(other) < spanOf(usual)) {
    const { line = 0, date = '' } =
      rows.find((_, at) => usual[at] !== other[at]) ?? {};
    throw new Refusal('statement_dates_ambiguous', {
      values: { line, cell: date },
    });
  }
  return usual;
}
