// The ways to read some words as a corner, or as a street and a number.
import { isTelling } from '../words/lexicon';
import { isNumber, type Word } from '../words/words';
import { canEndName, CONNECTORS } from './split-address';

export type CornerReading = [street: Word[], cross: Word[]];

export interface HouseReading {
  street: Word[];
  /** Undefined for a block and lot. */
  number?: number;
  /** As a driver should read it: "101-B". */
  label: string;
  /** What follows the number. It may be a colonia. */
  rest: Word[];
}

const MOST_READINGS = 4;

const namesAStreet = (words: Word[]) =>
  words.some(({ meant }) => isTelling(meant));

export const cornerReadings = (words: Word[]): CornerReading[] =>
  words
    .flatMap(({ meant }, index): CornerReading[] =>
      CONNECTORS.has(meant)
        ? [[words.slice(0, index), words.slice(index + 1)]]
        : []
    )
    .filter(([street, cross]) => namesAStreet(street) && cross.length > 0)
    .slice(0, MOST_READINGS);

/** For two streets with nothing between them: "orizaba alvaro obregon". */
export const unmarkedCornerReadings = (words: Word[]): CornerReading[] =>
  words
    .flatMap(({ meant }, index): CornerReading[] =>
      isTelling(meant)
        ? [[words.slice(0, index + 1), words.slice(index + 1)]]
        : []
    )
    .filter(([, cross]) => namesAStreet(cross))
    .slice(0, MOST_READINGS);

const BLOCK_AND_LOT = /^(?:manzana|mza?) (\d+)(?: (?:lote|lte?) (\d+))?/;
// A number before "de" is a date, as in Hospital 20 de Noviembre.
const DOOR_NUMBER = /^(\d{1,5})\b(?! de\b)(?: (bis|[a-df-h]|e$)\b)?/;

function numberStarting(
  words: Word[]
): Pick<HouseReading, 'number' | 'label'> | undefined {
  const text = words.map(({ meant }) => meant).join(' ');
  const [, block, lot] = BLOCK_AND_LOT.exec(text) ?? [];
  if (block) return { label: `Mz. ${block}${lot ? ` Lt. ${lot}` : ''}` };
  const [, digits, letters] = DOOR_NUMBER.exec(text) ?? [];
  if (!digits) return undefined;
  const ending =
    letters === 'bis' ? ' Bis' : letters && `-${letters.toUpperCase()}`;
  return { number: Number(digits), label: digits + (ending ?? '') };
}

export const houseReadings = (words: Word[]): HouseReading[] =>
  words
    .flatMap(({ written }, index) => {
      const house = numberStarting(words.slice(index));
      // Visitors put the number first.
      const leads = index === 0 && isNumber(written);
      const street = leads ? words.slice(1) : words.slice(0, index);
      const rest = leads ? [] : words.slice(index + 1);
      const last = street.at(-1);
      return house && namesAStreet(street) && last && canEndName(last)
        ? { ...house, street, rest }
        : [];
    })
    .slice(0, MOST_READINGS);
