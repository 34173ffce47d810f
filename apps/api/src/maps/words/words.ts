// Names and typed text are reduced to the same plain words before matching.
import { ABBREVIATIONS } from './lexicon';
import { numberAt } from './numbers';

export interface Word {
  /** As written, less accents and case. It may be the start of another word. */
  written: string;
  /** With an abbreviation spelled out, or a number in digits. */
  meant: string;
}

const ORDINAL_ENDING = /(?<=\d)(?:er[oa]?|[rdtmvn][oa]|o)\b/g;

export const plainText = (text: string): string =>
  text
    .replace(/['’´`ª]/g, '')
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();

export function readWords(text: string): Word[] {
  const plain = plainText(text).replace(ORDINAL_ENDING, '');
  const tokens = plain.match(/\p{L}+|\d+/gu) ?? [];
  const words: Word[] = [];
  for (let index = 0; index < tokens.length;) {
    const number = numberAt(tokens, index);
    const end = index + (number?.length ?? 1);
    const written = tokens.slice(index, end).join('');
    const meant = number?.digits ?? ABBREVIATIONS.get(written) ?? written;
    words.push({ written, meant });
    index = end;
  }
  return words;
}

export const wordsOf = (text: string): string[] =>
  readWords(text).map(({ meant }) => meant);

export const isNumber = (word: string) => /^\d+$/.test(word);
