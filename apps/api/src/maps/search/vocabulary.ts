// Every word on the map, and which of them a typed word may mean.
import { firstWhere } from '@ohtli/contract';
import { LRUCache } from 'lru-cache';
import { groupBy } from '../../utils/lists';
import { isTelling } from '../words/lexicon';
import { numbersBegunBy } from '../words/numbers';
import { soundOf } from '../words/sound';
import { isNumber, type Word } from '../words/words';
import { closeWords } from './typos';

/** Words by their place in the vocabulary, each with its likeness, up to 1. */
type Meanings = Map<number, number>;

const LIKENESS = {
  sameSound: 0.92,
  /** It rises towards `sameSound` as she types the rest. */
  begun: 0.8,
  /** She went on to another word, as in "miguel a quevedo". */
  cutShort: 0.7,
  oneSlip: 0.8,
  twoSlips: 0.68,
  /** What she typed is a word too, so she probably meant that. */
  unlikelySlip: 0.6,
};

const NONE = -1;

export class Vocabulary {
  private readonly words: string[];
  private readonly bySound: Map<string, number[]>;
  // Each keystroke sends the words before it again.
  private readonly recent = new LRUCache<string, Meanings>({
    maxSize: 200_000,
    sizeCalculation: (meanings) => meanings.size + 20,
  });

  constructor(distinctWords: Iterable<string>) {
    this.words = [...distinctWords].sort();
    this.bySound = groupBy(this.words.keys(), (id) => [
      soundOf(this.wordAt(id)),
    ]);
  }

  get size(): number {
    return this.words.length;
  }

  idOf(word: string): number {
    const id = this.firstFrom(word);
    return this.words[id] === word ? id : NONE;
  }

  meaningsOf(word: Word, isLast: boolean): Meanings {
    const key = `${word.written} ${word.meant} ${isLast}`;
    const meanings = this.recent.get(key) ?? this.lookUp(word, isLast);
    this.recent.set(key, meanings);
    return meanings;
  }

  /** Two words for one that means nothing, if she missed the space bar. */
  separated(word: Word, isLast: boolean): Word[] {
    const { written } = word;
    const isPlausible = [...this.meaningsOf(word, isLast).values()].some(
      (likeness) => likeness > LIKENESS.twoSlips
    );
    if (isPlausible || isNumber(word.meant)) return [word];
    for (const strayLetters of [0, 1]) {
      for (let cut = 2; cut + strayLetters <= written.length - 3; cut += 1) {
        const halves = [
          written.slice(0, cut),
          written.slice(cut + strayLetters),
        ];
        if (halves.every((half) => this.idOf(half) !== NONE))
          return halves.map((half) => ({ written: half, meant: half }));
      }
    }
    return [word];
  }

  private lookUp({ written, meant }: Word, isLast: boolean): Meanings {
    const meanings: Meanings = new Map();
    const offer = (id: number, likeness: number) => {
      if (id !== NONE && likeness > (meanings.get(id) ?? 0))
        meanings.set(id, likeness);
    };

    offer(this.idOf(meant), 1);
    const isKnown = meanings.size > 0;
    if (
      isNumber(written) ||
      !(isLast || isTelling(meant) || meant.length === 1)
    )
      return meanings;

    for (
      let id = this.firstFrom(written);
      this.wordAt(id).startsWith(written);
      id += 1
    ) {
      const typedShare = written.length / this.wordAt(id).length;
      const least = isLast ? LIKENESS.begun : LIKENESS.cutShort;
      offer(id, least + (LIKENESS.sameSound - least) * typedShare);
    }
    if (written.length < 3 || !isTelling(meant)) return meanings;

    if (isLast && written.length > 3) {
      for (const digits of numbersBegunBy(written))
        offer(this.idOf(digits), LIKENESS.begun);
    }
    for (const id of this.bySound.get(soundOf(written)) ?? [])
      offer(id, LIKENESS.sameSound);

    const isLost = meanings.size === 0;
    if (!isLost && written.length === 3) return meanings;
    const slips = closeWords(this.words, written, {
      edits: !isKnown && written.length > 7 ? 2 : 1,
      editsToStart: isLost && isLast && written.length > 4 ? 1 : NONE,
    });
    for (const { index, edits } of slips) {
      const likeness = edits === 1 ? LIKENESS.oneSlip : LIKENESS.twoSlips;
      offer(index, isKnown ? LIKENESS.unlikelySlip : likeness);
    }
    return meanings;
  }

  private wordAt(id: number): string {
    return this.words[id] ?? '';
  }

  private firstFrom(word: string): number {
    return firstWhere(0, this.size, (id) => this.wordAt(id) >= word);
  }
}
