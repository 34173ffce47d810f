// Pesos as people, banks and spreadsheets write them.

// Pesos have two decimals at most, so three digits after a comma are thousands.
// `1.250` could be either, and matches neither.
const DECIMAL_POINT = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+|(?=\.))(?:\.(\d\d?))?$/;
const DECIMAL_COMMA = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+),(\d\d?)$/;

const ORNAMENTS = /[\s$'’+]|mxn?|m\.n\./gi;
const NEGATIVE = /^[-−–](.+)$|^(.+)-$|^\((.+)\)$/;

/** `$1,250.50` is 125050. Null if it isn't surely an amount. */
export function centavosIn(typed: string): number | null {
  const signed = typed.replace(ORNAMENTS, '');
  const digits = signed.replace(NEGATIVE, '$1$2$3');
  const [, whole, cents = ''] =
    DECIMAL_POINT.exec(digits) ?? DECIMAL_COMMA.exec(digits) ?? [];
  if (whole === undefined) return null;
  const centavos = Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0'));
  return digits === signed ? centavos : 0 - centavos;
}
