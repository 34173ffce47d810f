// Finds the places whose names best fit some words. It lives in memory.
import { metresBetween, type LatLng, type Place } from '@ohtli/contract';
import FlatQueue from 'flatqueue';
import type { SearchablePlace } from '../../database/queries/places';
import { sumOf } from '../../utils/lists';
import { isTelling, weightOf } from '../words/lexicon';
import type { Word } from '../words/words';
import { NameTableBuilder, type NameTable } from './name-table';
import { LEAST_EXPLAINED, scoreOf, type Fit } from './ranking';
import type { Meanings } from './vocabulary';

type IndexedPlace = Omit<SearchablePlace, 'names' | 'kindWords' | 'address'>;

export interface Match extends IndexedPlace, Fit {
  score: number;
  /** It accounts for every telling word. */
  isComplete: boolean;
}

export interface Wanted {
  count: number;
  near?: LatLng;
  kind?: Place['kind'];
  /** Asked only about the best, so it may be slow. */
  accepts?: (place: LatLng) => boolean;
}

interface Term {
  meanings: Meanings;
  /** Its share of what she typed. */
  weight: number;
  isTelling: boolean;
}

// People put the name first, and its whereabouts after.
const LATER_WORD_WEIGHT = 0.9;
// Beyond the rarest word, others bring up candidates only while they are few.
const ENOUGH_CANDIDATES = 5000;

export class NameIndex {
  private constructor(
    private readonly places: IndexedPlace[],
    private readonly table: NameTable
  ) {}

  /** Ids count up from 0. */
  static async of(pages: AsyncIterable<SearchablePlace[]>): Promise<NameIndex> {
    const places: IndexedPlace[] = [];
    const builder = new NameTableBuilder();
    for await (const page of pages) {
      for (const place of page) {
        const { id, kind, lat, lng, prominence, reachM } = place;
        places[id] = { id, kind, lat, lng, prominence, reachM };
        builder.add(place);
      }
    }
    return new NameIndex(places, builder.build());
  }

  /** Best first. */
  matches(words: Word[], { count, near, kind, accepts }: Wanted): Match[] {
    const terms = this.termsOf(words);
    const queue = new FlatQueue();
    for (const names of this.candidatesFor(terms)) {
      for (const name of names) {
        const place = this.placeOf(name);
        if (!place || (kind && place.kind !== kind)) continue;
        const fit = this.fitOf(name, terms);
        if (fit.explains < LEAST_EXPLAINED) continue;
        const metres = near
          ? Math.max(0, metresBetween(near, place) - place.reachM)
          : 0;
        queue.push(name, -scoreOf(fit, place.prominence, metres));
      }
    }

    const best = new Map<IndexedPlace, Match>();
    while (best.size < count && queue.length > 0) {
      const score = -(queue.peekValue() ?? 0);
      const name = queue.pop() ?? 0;
      const place = this.placeOf(name);
      if (!place || best.has(place) || accepts?.(place) === false) continue;
      best.set(place, { ...place, ...this.fitOf(name, terms), score });
    }
    return [...best.values()];
  }

  private placeOf(name: number) {
    return this.places[this.table.placeIds[name] ?? 0];
  }

  private termsOf(words: Word[]): Term[] {
    const terms = words.map((word, index) => ({
      meanings: this.table.vocabulary.meaningsOf(
        word,
        index === words.length - 1
      ),
      weight: weightOf(word.meant) * LATER_WORD_WEIGHT ** index,
      isTelling: isTelling(word.meant),
    }));
    const total = sumOf(terms, ({ weight }) => weight);
    return terms.map((term) => ({ ...term, weight: term.weight / total }));
  }

  private candidatesFor(terms: Term[]): number[][] {
    const telling = terms.filter((term) => term.isTelling);
    let total = 0;
    return (telling.length > 0 ? telling : terms)
      .map(({ meanings }) => {
        const lists = [...meanings.keys()].map(
          (id) => this.table.namesByWord[id] ?? []
        );
        return { lists, size: sumOf(lists, ({ length }) => length) };
      })
      .sort((a, b) => a.size - b.size)
      .filter(
        ({ size }) => (total += size) <= Math.max(size, ENOUGH_CANDIDATES)
      )
      .flatMap(({ lists }) => lists);
  }

  private fitOf(name: number, terms: Term[]) {
    const { starts, wordIds, trust, shares } = this.table;
    const end = starts[name + 1] ?? 0;
    const fit = { explains: 0, covered: 0, isComplete: true };
    for (const term of terms) {
      let likeness = 0;
      let share = 0;
      for (let at = starts[name] ?? 0; at < end; at += 1) {
        const here =
          (term.meanings.get(wordIds[at] ?? 0) ?? 0) * (trust[at] ?? 0);
        if (here <= likeness) continue;
        likeness = here;
        share = shares[at] ?? 0;
      }
      fit.explains += term.weight * likeness;
      fit.covered = Math.min(1, fit.covered + share);
      if (likeness === 0 && term.isTelling) fit.isComplete = false;
    }
    return fit;
  }
}
