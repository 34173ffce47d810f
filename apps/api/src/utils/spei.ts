// The numbers of a Mexican bank transfer.
import { randomInt } from 'node:crypto';

/** Eighteen digits, which weighted 3, 7, 1 in turn sum to a multiple of ten. */
export function isClabe(text: string): boolean {
  const weighted = [...text].map(
    (digit, index) => Number(digit) * Number('371'[index % 3])
  );
  return /^\d{18}$/.test(text) && weighted.reduce((a, b) => a + b) % 10 === 0;
}

const DAY = '(0[1-9]|[12]\\d|3[01])';
const MONTH = '(0[1-9]|1[0-2])';
const DATE_LIKE = new RegExp(
  `${DAY}${MONTH}\\d\\d|\\d\\d${MONTH}${DAY}|^20\\d\\d|20\\d\\d$`
);

export const spellsDate = (digits: string): boolean => DATE_LIKE.test(digits);

/** Seven digits. Banks offer the date as a reference, so it never spells one. */
export function newReference(): string {
  const reference = String(randomInt(1_000_000, 10_000_000));
  return spellsDate(reference) ? newReference() : reference;
}
