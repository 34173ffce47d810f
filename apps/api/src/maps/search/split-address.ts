// Splits what she typed or pasted into its parts: the place, then its colonia,
// postcode and city, whether or not commas divide them.
import { FILLERS, STREET_TYPES } from '../words/lexicon';
import { plainText, readWords, wordsOf, type Word } from '../words/words';

interface SplitAddress<City> {
  parts: Word[][];
  /** If she named one. It is not among the parts. */
  city?: City;
}

export const CONNECTORS = new Set(['y', 'e', 'con', 'esquina', 'entre']);

const REWRITES: [RegExp, string][] = [
  // Nothing on a map says which floor.
  [
    /\b(int(erior)?|de?pto|departamento|piso|local|of(icina)?|despacho)\b[\s.#]*(\d+[a-z]?|[a-z]\d*)\b/g,
    ',',
  ],
  // "Frente al Parque España" is at the park.
  [/^\s*((en)?frente|afuera|junto|cerca|atras|(a un|al) lado) (al?|del?) /, ''],
  [/\b(a la )?altura del? /g, ' esquina '],
  [/\bs\/n\b|\bsin numero\b/g, ','],
  [/(\bc\.? ?p\.? ?|(?<![\w#]))(\d{5})\b/g, ', cp $2,'],
  [/\b(no|num|numero|n|ext)\b[\s.°]*(?=#?\d)/g, ' '],
  [
    /\b(casi )?(esq(uina)?|cruce)\b\.?( (con|de)\b)?|&|\/|(?<=\w) (and|x) /g,
    ' esquina ',
  ],
  [/,\s*(?=#?\s*\d+\W?\w?\s*(,|$)|esquina|entre)/g, ' '],
  [
    /\b(cdmx|(mexico,? )?d\.? ?f|distrito federal|mexico city)\b/g,
    'ciudad de mexico',
  ],
  [/\bgdl\b/g, 'guadalajara'],
  [/\bmty\b/g, 'monterrey'],
];

const AREA_WORDS = new Set([
  'colonia',
  'fraccionamiento',
  'alcaldia',
  'delegacion',
]);

// "Avenida Colonia del Valle" and "Puebla y Guadalajara" go on past these.
export const canEndName = ({ meant }: Word) =>
  !FILLERS.has(meant) && !STREET_TYPES.has(meant) && meant !== 'eje';

/** No name needs more, and each one costs time. */
export const firstWords = (text: string) => readWords(text).slice(0, 12);

export function splitAddress<City extends { name: string }>(
  text: string,
  cities: City[]
): SplitAddress<City> {
  const citiesByWords = new Map(
    cities.map((city) => [wordsOf(city.name).join(), city])
  );
  const tidy = REWRITES.reduce(
    (rest, [from, to]) => rest.replace(from, to),
    plainText(text)
  );
  const address: SplitAddress<City> = { parts: [] };

  for (const words of tidy.split(/[,;\n]/).map(firstWords)) {
    let part: Word[] = [];
    for (const [index, word] of words.entries()) {
      const before = words[index - 1];
      const canStartPart = before
        ? canEndName(before)
        : address.parts.length > 0;
      const rest = words
        .slice(index)
        .map(({ meant }) => meant)
        .join();
      const city = canStartPart && citiesByWords.get(rest);
      if (city) {
        address.city = city;
        break;
      }
      if (!before || (canStartPart && AREA_WORDS.has(word.meant)))
        address.parts.push((part = []));
      part.push(word);
    }
  }
  return address;
}
