// Numbers written in Spanish words.
import { LRUCache } from 'lru-cache';
import { soundOf } from './sound';

const counting = (first: number, step: number, words: string) =>
  words
    .trim()
    .split(/\s+/)
    .flatMap((spellings, index) =>
      spellings.split('/').map((word) => [word, first + index * step] as const)
    );

const NUMBER_WORDS = [
  ...counting(
    1,
    1,
    `uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece
    catorce quince dieciseis diecisiete dieciocho diecinueve veinte veintiuno
    veintidos veintitres veinticuatro veinticinco veintiseis veintisiete
    veintiocho veintinueve`
  ),
  ...counting(
    30,
    10,
    'treinta cuarenta cincuenta sesenta setenta ochenta noventa'
  ),
  ...counting(
    100,
    100,
    `cien/ciento doscientos trescientos cuatrocientos quinientos seiscientos
    setecientos ochocientos novecientos`
  ),
  ...counting(
    1,
    1,
    `primero/primera/primer segundo/segunda tercero/tercera/tercer cuarto/cuarta
    quinto/quinta sexto/sexta septimo/septima octavo/octava noveno/novena
    decimo/decima`
  ),
];

const BY_SOUND = new Map(
  NUMBER_WORDS.map(([word, value]) => [soundOf(word), value])
);

// Every word of every name comes through here, and most come often.
const sounds = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: (word) => soundOf(word),
});

const valueOf = (word = '') => BY_SOUND.get(sounds.memo(word));

/** The number that starts at `words[from]`, and how many words it takes. */
export function numberAt(words: string[], from: number) {
  let value = valueOf(words[from]);
  if (value === undefined) return undefined;
  let next = from + 1;
  const belowHundred = valueOf(words[next]) ?? Infinity;
  if (value >= 100 && belowHundred < 100) {
    value += belowHundred;
    next += 1;
  }
  const units = valueOf(words[next + 1]) ?? Infinity;
  if (value % 10 === 0 && words[next] === 'y' && units < 10) {
    value += units;
    next += 2;
  }
  return { digits: String(value), length: next - from };
}

/** The numbers that a half-typed word may become. */
export const numbersBegunBy = (typed: string): string[] =>
  NUMBER_WORDS.filter(([word]) => word.startsWith(typed)).map(([, value]) =>
    String(value)
  );
