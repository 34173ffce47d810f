// Finds the table in a bank's export, whatever its separator, title rows and
// column names, and gives each line's cells by what they mean.
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { Refusal } from '../../../errors/refusal';

export const MOST_STATEMENT_LINES = 20_000;
const HEADER_WITHIN = { lines: 50, characters: 50_000 };
const SWALLOWED_LINE = /[\r\n]'?[\d/-]{6,10}'?[,;|\t]/;
const QUOTED_WHOLE = /^"(.*)"$/gm;
const TELLS_DIRECTION =
  /^(\+|abono|cargo|dep[oó]sito|retiro|cr[eé]dito|d[eé]bito|ingreso|egreso)$/i;

/** Matched against a heading's plain letters. An accented one may be garbled. */
const HEADINGS = {
  date: /^(fecha|d.?a$|date)/,
  deposit: /^(importe|monto)?(abono|dep.?sit|credit)(?!ante|.*(cargo|debit))/,
  amount: /^(importe|monto|amount)(mxn|mn)?$/,
  sign: /^(cargoabono|abonocargo|ca$|signo|naturaleza|tipo$|tipodemovimiento)/,
  reference: /^(no|num|numerode)?ref/,
  description: /^(concepto|descrip|detalle|leyenda)/,
};
type Meaning = keyof typeof HEADINGS;

export interface Movement {
  line: number;
  date: string;
  amount: string;
  /** Says whether `amount` came in or went out, if the amount alone doesn't. */
  sign?: string;
  references: string[];
  descriptions: string[];
}

const keyOf = (heading: string) =>
  heading
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

/** Banks and spreadsheets keep digits as text with `'0123'` or `="0123"`. */
const bare = (cell = '') =>
  cell
    .trim()
    .replace(/^=?["']|["']$/g, '')
    .trim();

/** A spreadsheet that opened the file as one column saves each line as a cell. */
const unquoteLines = (text: string) =>
  text.replace(QUOTED_WHOLE, (line, inside: string) => {
    const pieces = inside.split('""');
    const isOneCell = !pieces.some((piece) => piece.includes('"'));
    return isOneCell ? pieces.join('"') : line;
  });

const dialect = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: delimiter !== '\t',
  max_record_size: 10_000,
});

function columnsIn(line: string, delimiter: string) {
  const [cells = []] = parse(line, {
    ...dialect(delimiter),
    skip_records_with_error: true,
  });
  const keys = cells.map(keyOf);
  const all = (meaning: Meaning) =>
    [...keys.keys()].filter((index) =>
      HEADINGS[meaning].test(keys[index] ?? '')
    );

  const [date] = all('date');
  const [deposit] = all('deposit');
  const amount = deposit ?? all('amount')[0];
  const [references, descriptions] = [all('reference'), all('description')];
  if (date === undefined || amount === undefined) return null;
  if (references.length + descriptions.length === 0) return null;
  const onlyDeposits = deposit !== undefined;
  return { keys, date, amount, onlyDeposits, references, descriptions };
}

function findHeader(text: string) {
  const lines = text
    .slice(0, HEADER_WITHIN.characters)
    .split(/\r\n?|\n/, HEADER_WITHIN.lines);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of ['\t', '|', ';', ',']) {
      const columns = columnsIn(line, delimiter);
      if (columns)
        return { ...columns, delimiter, index, start: text.indexOf(line) };
    }
  }
  throw new Refusal('statement_without_header');
}

function recordsIn(table: string, delimiter: string, linesAbove: number) {
  try {
    return parse(table, {
      ...dialect(delimiter),
      to: MOST_STATEMENT_LINES + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const line = linesAbove + Number(error.records) + 1;
    throw new Refusal('statement_broken_line', { values: { line } });
  }
}

/** Banks head it in many ways, so it is also known by what its cells say. */
function signColumn(header: ReturnType<typeof findHeader>, rows: string[][]) {
  if (header.onlyDeposits) return undefined;
  const freeText = [...header.references, ...header.descriptions];
  const columns = [...header.keys.keys()].filter(
    (column) => !freeText.includes(column)
  );
  return (
    columns.find((column) => HEADINGS.sign.test(header.keys[column] ?? '')) ??
    columns.find((column) =>
      rows.some((cells) => TELLS_DIRECTION.test(bare(cells[column])))
    )
  );
}

export function movementsIn(saved: string): Movement[] {
  const text = unquoteLines(saved);
  const header = findHeader(text);
  const records = recordsIn(
    text.slice(header.start),
    header.delimiter,
    header.index
  );
  if (records.length > MOST_STATEMENT_LINES) {
    throw new Refusal('statement_too_long', {
      values: { limit: MOST_STATEMENT_LINES },
    });
  }

  const sign = signColumn(header, records.slice(1));
  return records.flatMap((cells, index) => {
    const line = header.index + index + 1;
    const at = (column: number) => bare(cells[column]);
    // The header comes again where two exports were joined.
    if (keyOf(at(header.date)) === header.keys[header.date]) return [];
    // An unquoted comma pushes the cells after it under the wrong headings,
    // another separator leaves a line unsplit, and a stray quote takes the lines
    // after it for part of one cell.
    const spills = cells.slice(header.keys.length).some((cell) => bare(cell));
    const isUnsplit =
      cells.length <= header.amount && SWALLOWED_LINE.test(`\n${at(0)}`);
    if (
      spills ||
      isUnsplit ||
      cells.some((cell) => SWALLOWED_LINE.test(cell))
    ) {
      throw new Refusal('statement_broken_line', { values: { line } });
    }
    return {
      line,
      date: at(header.date),
      amount: at(header.amount),
      sign: sign === undefined ? undefined : at(sign),
      references: header.references.map(at),
      descriptions: header.descriptions.map(at),
    };
  });
}
