// What a broken client, a clumsy paste or a curious person might send.
import fc from 'fast-check';

const MARKUP = '<img src=x onerror=alert(1)>';
const SQL = `'); drop table trips; -- $1 $$ ? :id \\ %_`;

/** A text that is also a formula, HTML, SQL and a mail header. */
export const barbed = (text: string) =>
  `=1+1<img/src/onerror=alert(1)> ${text}'); -- $1 ?\r\nBcc: eva@ohtli.example`;

export const ODD_VALUES = [
  ...[null, undefined, true, [], {}, [[]], [null], { toString: 1 }],
  ...[0, -1, 0.5, 90, 91, -180, 181, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '😀',
    '\u202e\u200b',
    'a\r\nb',
    '%',
    '..',
  ],
  ...[MARKUP, SQL, '=1+1', '__proto__', 'NaN', 'Infinity', '9'.repeat(30)],
  ...['x'.repeat(101), 'x'.repeat(5001), 'a & | ! ( :*', 'ohtli://a\0b'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59+23:59', '2027-02-30'],
  '00000000-0000-0000-0000-000000000000',
];

export const anyValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_VALUES) },
  fc.jsonValue(),
  fc.string({ unit: 'binary' })
);

/** The path to each field, to each of its own fields, and to a list's first item. */
export const pathsIn = (value): string[][] =>
  Object.keys(value)
    .slice(0, Array.isArray(value) ? 1 : undefined)
    .flatMap((key) => {
      const part = value[key];
      if (Buffer.isBuffer(part)) return [];
      const deeper = part && typeof part === 'object' ? pathsIn(part) : [];
      return [[key], ...deeper.map((path) => [key, ...path])];
    });

export function withValueAt(whole, [key, ...deeper]: string[], value) {
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = deeper.length ? withValueAt(whole[key], deeper, value) : value;
  return copy;
}
