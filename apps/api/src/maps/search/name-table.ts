// Every name on the map as numbered words in flat arrays, so that thousands
// are scored in a millisecond.
import type { SearchablePlace } from '../../database/queries/places';
import { sumOf } from '../../utils/lists';
import { FILLERS, weightOf } from '../words/lexicon';
import { isNumber, wordsOf } from '../words/words';
import { Vocabulary } from './vocabulary';

/** How much a word counts, by where it stands. */
const TRUST = { name: 1, otherName: 0.95, kind: 0.95, address: 0.85 };

export interface NameTable {
  vocabulary: Vocabulary;
  /** The place of each name. A place may have several. */
  placeIds: Int32Array;
  /** Where each name's words start in the three arrays below. */
  starts: Int32Array;
  wordIds: Int32Array;
  trust: Float32Array;
  /** The share of its name that a word makes up. */
  shares: Float32Array;
  /** For each word, the names that it can bring up. */
  namesByWord: number[][];
}

export class NameTableBuilder {
  private readonly known = new Map<string, { id: number; names: number[] }>();
  private readonly placeIds: number[] = [];
  private readonly starts = [0];
  private readonly words: { id: number }[] = [];
  private readonly trust: number[] = [];
  private readonly shares: number[] = [];

  add({ id, names, kindWords, address }: SearchablePlace): void {
    const kind = wordsOf(kindWords);
    const around = wordsOf(address).filter(
      (word) => !isNumber(word) && !FILLERS.has(word)
    );
    for (const [rank, words] of names.map(wordsOf).entries()) {
      const trust = rank === 0 ? TRUST.name : TRUST.otherName;
      const weight = sumOf(words, weightOf);
      const onlyFillers = words.every((word) => FILLERS.has(word));
      for (const word of words) {
        const brings = onlyFillers || !FILLERS.has(word);
        this.addWord(word, trust, weightOf(word) / weight, brings);
      }
      for (const word of kind) this.addWord(word, TRUST.kind, 0, true);
      for (const word of around) this.addWord(word, TRUST.address, 0, false);
      this.placeIds.push(id);
      this.starts.push(this.words.length);
    }
  }

  build(): NameTable {
    const vocabulary = new Vocabulary(this.known.keys());
    const namesByWord = Array.from(
      { length: vocabulary.size },
      (): number[] => []
    );
    for (const [word, entry] of this.known) {
      entry.id = vocabulary.idOf(word);
      namesByWord[entry.id] = entry.names.slice();
    }
    return {
      vocabulary,
      namesByWord,
      placeIds: new Int32Array(this.placeIds),
      starts: new Int32Array(this.starts),
      wordIds: new Int32Array(this.words.map(({ id }) => id)),
      trust: new Float32Array(this.trust),
      shares: new Float32Array(this.shares),
    };
  }

  private addWord(
    word: string,
    trust: number,
    share: number,
    bringsUpName: boolean
  ) {
    const entry = this.known.get(word) ?? { id: 0, names: [] };
    this.known.set(word, entry);
    const name = this.placeIds.length;
    if (bringsUpName && entry.names.at(-1) !== name) entry.names.push(name);
    this.words.push(entry);
    this.trust.push(trust);
    this.shares.push(share);
  }
}
