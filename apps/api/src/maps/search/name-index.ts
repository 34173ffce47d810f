// Finds the places whose names best fit some words. It lives in memory.
import type { LatLng, Place } from '@ohtli/contract';
import FlatQueue from 'flatqueue';
import type { SearchablePlace } from '../../database/queries/places';
import { sumOf } from '../../utils/lists';
import type { Word } from '../words/words';
import { NameTableBuilder, type NameTable } from './name-table';
import { PlaceTable } from './place-table';
import { LEAST_EXPLAINED, scoreOf, type Fit } from './ranking';
import { termsOf, type Term } from './terms';

export interface Match extends LatLng, Fit {
  id: number;
  prominence: number;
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

// Beyond the rarest word, others bring up candidates only while they are few.
const ENOUGH_CANDIDATES = 5000;

export class NameIndex {
  private constructor(
    private readonly places: PlaceTable,
    private readonly table: NameTable
  ) {}

  /** In order of id, from 0. */
  static async of(pages: AsyncIterable<SearchablePlace[]>): Promise<NameIndex> {
    const places = new PlaceTable();
    const names = new NameTableBuilder();
    for await (const page of pages) {
      for (const place of page) {
        places.add(place);
        names.add(place);
      }
    }
    return new NameIndex(places, names.build());
  }

  /** Best first. */
  matches(words: Word[], wanted: Wanted): Match[] {
    const terms = termsOf(words, this.table.vocabulary);
    const queue = this.rank(terms, wanted);
    const best = new Map<number, Match>();
    while (best.size < wanted.count && queue.length > 0) {
      const score = -(queue.peekValue() ?? 0);
      const name = queue.pop() ?? 0;
      const id = this.table.placeIds[name] ?? 0;
      const point = this.places.pointOf(id);
      if (best.has(id) || wanted.accepts?.(point) === false) continue;
      const prominence = this.places.prominenceOf(id);
      best.set(id, {
        id,
        score,
        prominence,
        ...point,
        ...this.fitOf(name, terms),
      });
    }
    return [...best.values()];
  }

  /** A heap of names, since only the first few are ever taken. */
  private rank(terms: Term[], { near, kind }: Wanted): FlatQueue {
    const { places, table } = this;
    const metresTo = near ? places.rulerFrom(near) : () => 0;
    const candidates = this.candidatesFor(terms);
    const queue = new FlatQueue(
      sumOf(candidates, ({ length }) => length),
      Float64Array,
      Int32Array
    );
    for (const names of candidates) {
      for (const name of names) {
        const id = table.placeIds[name] ?? 0;
        if (kind && places.kindOf(id) !== kind) continue;
        const fit = this.fitOf(name, terms);
        if (fit.explains < LEAST_EXPLAINED) continue;
        queue.push(name, -scoreOf(fit, places.prominenceOf(id), metresTo(id)));
      }
    }
    return queue;
  }

  private candidatesFor(terms: Term[]): number[][] {
    const telling = terms.filter((term) => term.isTelling);
    let total = 0;
    return (telling.length > 0 ? telling : terms)
      .map(({ wordIds }) => {
        const lists = wordIds.map((id) => this.table.namesByWord[id] ?? []);
        return { lists, size: sumOf(lists, ({ length }) => length) };
      })
      .sort((a, b) => a.size - b.size)
      .filter(
        ({ size }) => (total += size) <= Math.max(size, ENOUGH_CANDIDATES)
      )
      .flatMap(({ lists }) => lists);
  }

  /** Each term takes the likest word of the name that no other has taken. */
  private fitOf(name: number, terms: Term[]) {
    const { starts, wordIds, trust, shares } = this.table;
    const end = starts[name + 1] ?? 0;
    const fit = { explains: 0, covered: 0, isComplete: true };
    let takenBits = 0;
    for (const term of terms) {
      let likeness = 0;
      let likest = 0;
      for (let at = starts[name] ?? 0; at < end; at += 1) {
        const here = (term.likeness[wordIds[at] ?? 0] ?? 0) * (trust[at] ?? 0);
        if (here <= likeness || takenBits & (1 << (at % 32))) continue;
        likeness = here;
        likest = at;
      }
      if (likeness > 0) {
        takenBits |= 1 << (likest % 32);
        fit.explains += term.weight * likeness;
        fit.covered += shares[likest] ?? 0;
      } else if (term.isTelling) {
        fit.isComplete = false;
      }
    }
    return fit;
  }
}
