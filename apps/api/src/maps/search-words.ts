// Names and typed text are reduced to the same plain words before matching.

const FILLER = new Set([
  'av',
  'avenida',
  'calle',
  'calz',
  'calzada',
  'de',
  'del',
  'el',
  'la',
  'las',
  'los',
]);

export function searchWords(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  const words = plain.match(/[a-z0-9]+/g) ?? [];
  const telling = words.filter((word) => !FILLER.has(word));
  return telling.length > 0 ? telling : words;
}
