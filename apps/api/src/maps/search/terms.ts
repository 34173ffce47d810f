// What each typed word may mean, and how much it counts.
import { sumOf } from '../../utils/lists';
import { isTelling, NUMBERED_STREETS, weightOf } from '../words/lexicon';
import { isNumber, type Word } from '../words/words';
import type { Vocabulary } from './vocabulary';

export interface Term {
  /** The words that it may mean. */
  wordIds: number[];
  /** To each word of the vocabulary. */
  likeness: Float32Array;
  /** Its share of what she typed. */
  weight: number;
  isTelling: boolean;
}

// People put the name first, and its whereabouts after.
const LATER_WORD = 0.9;
// "Calle" is all that tells Calle 2 from Eje 2, but adds little to 5 de Mayo.
const BEFORE_A_NUMBER = 0.6;

function weightAt(words: string[], index: number): number {
  const [word = '', next = '', afterNext] = words.slice(index);
  const isNumbered =
    NUMBERED_STREETS.has(word) && isNumber(next) && afterNext !== 'de';
  return (isNumbered ? BEFORE_A_NUMBER : weightOf(word)) * LATER_WORD ** index;
}

export function termsOf(typed: Word[], vocabulary: Vocabulary): Term[] {
  const words = typed.flatMap((word) =>
    vocabulary.separated(word, word === typed.at(-1))
  );
  const meant = words.map((word) => word.meant);
  const terms = words.map((word, index) => {
    const meanings = vocabulary.meaningsOf(word, word === words.at(-1));
    const likeness = new Float32Array(vocabulary.size);
    for (const [id, value] of meanings) likeness[id] = value;
    return {
      likeness,
      wordIds: [...meanings.keys()],
      weight: weightAt(meant, index),
      isTelling: isTelling(word.meant),
    };
  });
  const total = sumOf(terms, ({ weight }) => weight);
  return terms.map((term) => ({ ...term, weight: term.weight / total }));
}
