// The deposits in a bank's export. What can't be read for sure is refused by
// its line, since a deposit that is passed over becomes a passenger's debt.
import { LIMITS } from '@ohtli/contract';
import { centavosIn } from '@ohtli/contract/console';
import { Refusal } from '../../../errors/refusal';
import { textOf } from '../../../utils/file-text';
import { spellsDate } from '../../../utils/spei';
import type { BankStatement } from '../../payments/reconciliation';
import { daysOf, type DateClues } from './days';
import { movementsIn, type Movement } from './movements';

const NO_AMOUNT = /^[\s$–—-]*$/;
const CREDIT = /^(\+|a$|abono|dep[oó]s|cr[eé]d|ingreso)/i;
const DEBIT = /^([-−–]|cargo|retiro|d[eé]b|egreso)/i;
const SUMMARY = /^((sub|gran )?total|suma|saldo)/i;
const LIKE_A_DATE =
  /^([a-z]{3}\.? )?\d{1,4}\W{1,2}([a-z]{3}\W{1,2})?\d|^\d{5,8}\b/;
const MOST_CENTAVOS = 2 ** 31 - 1;

/** A lone C could be crédito. It is cargo only where abono is an A. */
function spellOutCargos(movements: Movement[]): Movement[] {
  const isSigned = ({ sign }: Movement, letter: string) =>
    sign?.toUpperCase() === letter;
  if (!movements.some((movement) => isSigned(movement, 'A'))) return movements;
  return movements.map((movement) =>
    isSigned(movement, 'C') ? { ...movement, sign: 'cargo' } : movement
  );
}

/** Zero for a withdrawal. */
function depositedBy({ line, amount, sign }: Movement): number {
  if (NO_AMOUNT.test(amount) || DEBIT.test(sign ?? '')) return 0;
  if (sign !== undefined && !CREDIT.test(sign)) {
    throw new Refusal('statement_bad_sign', { values: { line, cell: sign } });
  }
  const centavos = centavosIn(amount);
  if (centavos === null || centavos > MOST_CENTAVOS) {
    throw new Refusal('statement_bad_amount', {
      values: { line, cell: amount },
    });
  }
  return Math.max(0, centavos);
}

// BBVA runs the reference into the payer's text, after two numbers of its own.
const SEVEN_DIGITS = /(?<=\d{10} {1,3}\d{3} )\d{7}|(?<!\d)[1-9]\d{6}(?!\d)/g;

/** Undoes leading zeros, and a spreadsheet's `4,830,917` or `4.830917E+06`. */
const asNumber = (cell: string) => {
  const hundredfold = centavosIn(cell.replace(/\.(?=\d{3}\b)/g, ''));
  return String((hundredfold ?? 0) / 100 || Number(cell) || cell);
};

/** She may have kept her bank's date as the reference, and typed ours beside it. */
function referenceOf({ references, descriptions }: Movement): string | null {
  const found = [...references.map(asNumber), ...descriptions]
    .join('\n')
    .match(SEVEN_DIGITS);
  return found?.find((digits) => !spellsDate(digits)) ?? found?.[0] ?? null;
}

/** Not a blank line, a footnote or a total. */
function isMovement({ date, amount, references, descriptions }: Movement) {
  if (LIKE_A_DATE.test(date) && !SUMMARY.test(date)) return true;
  const words = [date, ...references, ...descriptions].filter(Boolean);
  return (
    !NO_AMOUNT.test(amount) &&
    words.length > 0 &&
    !words.some((cell) => SUMMARY.test(cell))
  );
}

export function readStatement(
  file: Uint8Array,
  clues: DateClues
): BankStatement {
  const text = textOf(file).replaceAll('\0', '').normalize('NFKC');
  const movements = spellOutCargos(movementsIn(text).filter(isMovement));
  const days = daysOf(movements, clues);
  const reaches = days.toSorted().at(-1);
  if (!reaches) throw new Refusal('statement_empty');

  const deposits = movements.map((movement, index) => ({
    date: days[index] ?? reaches,
    reference: referenceOf(movement),
    amount: depositedBy(movement),
    description: movement.descriptions
      .join(' ')
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, LIMITS.noteLength),
  }));
  return { reaches, deposits: deposits.filter(({ amount }) => amount > 0) };
}
