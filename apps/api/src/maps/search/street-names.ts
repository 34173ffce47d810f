// How streets are written in an address.

/** "Orizaba" for Calle Orizaba, but Calle 13 and Calle del Carmen keep theirs. */
export const briefly = (street: string) =>
  street
    .replace(/^Calle (?=\p{Lu}..|\d+ de )/u, '')
    .replace(/^Avenida /, 'Av. ');

export function streetPair(first: string, second: string): string {
  const and = /^h?[ií](?![aeo])/i.test(briefly(second)) ? 'e' : 'y';
  return `${briefly(first)} ${and} ${briefly(second)}`;
}
