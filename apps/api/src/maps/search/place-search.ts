// Reads a text every way that it could be meant, as a name, a corner or a
// house, and lets the results compete.
import { metresBetween, type LatLng } from '@ohtli/contract';
import type { MapQueries } from '../../database/queries/places';
import { readWords, type Word } from '../words/words';
import { findCorners } from './find-corners';
import { findHouses } from './find-houses';
import type { Described, Found, Search } from './found';
import { NameIndex, type Match } from './name-index';
import { shortlist } from './ranking';
import {
  cornerReadings,
  houseReadings,
  unmarkedCornerReadings,
} from './readings';
import { CONNECTORS, splitAddress } from './split-address';

/** Results come only from these. */
export interface Cities {
  names: string[];
  nameAt(point: LatLng): string | undefined;
}

const SUGGESTIONS = 8;
const MOST_WORDS = 12;
const MOST_AREAS = 4;
const SURE_OF_AREA = 0.85;
const ONE_CORNER_M = 80;

/** Of the later parts of an address, the first that the map knows as an area. */
function areaIn(search: Search, parts: Word[][]): LatLng | undefined {
  return parts
    .slice(0, MOST_AREAS)
    .flatMap((words) =>
      search.index.matches(words, {
        ...search,
        kind: 'neighbourhood',
        count: 1,
      })
    )
    .find(({ explains }) => explains >= SURE_OF_AREA);
}

async function describe(
  { queries }: Search,
  matches: Match[]
): Promise<Found[]> {
  const places = await queries.places(matches.map(({ id }) => id));
  return matches.flatMap((match) => {
    const place = places.get(match.id);
    return place ? { ...match, ...place } : [];
  });
}

async function unmarkedCorners(search: Search, words: Word[]) {
  const corners = await Promise.all(
    unmarkedCornerReadings(words).map((reading) => findCorners(search, reading))
  );
  return corners.flat().filter(({ isComplete }) => isComplete);
}

function wordsAfterConnector(words: Word[]): string[] {
  const meant = words.map((word) => word.meant);
  const at = meant.findIndex((word) => CONNECTORS.has(word));
  return at < 0 ? [] : meant.slice(at);
}

const isSame = (a: Found, b: Found) =>
  a.kind === b.kind &&
  (a.name === b.name || a.kind === 'corner') &&
  metresBetween(a, b) < ONE_CORNER_M;

export class PlaceSearch {
  private constructor(
    private readonly index: NameIndex,
    private readonly queries: MapQueries
  ) {}

  static async open(queries: MapQueries): Promise<PlaceSearch> {
    return new PlaceSearch(
      await NameIndex.of(queries.searchablePlaces()),
      queries
    );
  }

  async find(
    text: string,
    cities: Cities,
    near?: LatLng
  ): Promise<Described[]> {
    const address = splitAddress(text, cities.names);
    const parts = address.parts.map((words) => words.slice(0, MOST_WORDS));
    const [head, ...rest] = parts;
    if (!head) return [];

    const { index, queries } = this;
    const anywhere: Search = {
      index,
      queries,
      near,
      accepts: (point) => cities.nameAt(point) !== undefined,
    };
    const inCity: Search = address.city
      ? {
          ...anywhere,
          accepts: (point) => cities.nameAt(point) === address.city,
        }
      : anywhere;
    const area = areaIn(inCity, rest);
    const search = { ...inCity, near: area ?? near };

    const named = index.matches(head, { ...search, count: SUGGESTIONS });
    if (address.city ?? rest[0]) {
      // It may all be one name, as Farmacia Guadalajara is in any city.
      const whole = readWords(text).slice(0, MOST_WORDS);
      named.push(...index.matches(whole, { ...anywhere, count: SUGGESTIONS }));
    }

    // A building's name may come before its street.
    const streetParts = parts.slice(0, 2);
    const corners = streetParts.flatMap(cornerReadings);
    const clues = { area, crossWords: wordsAfterConnector(parts.flat()) };
    const isUnderstood =
      corners.length > 0 || named.some(({ isComplete }) => isComplete);
    const found = await Promise.all([
      describe(search, named),
      ...corners.map((reading) => findCorners(search, reading)),
      ...streetParts
        .flatMap(houseReadings)
        .map((reading) => findHouses(search, reading, clues)),
      isUnderstood ? [] : unmarkedCorners(search, head),
    ]);

    return shortlist(found.flat())
      .filter(
        (place, at, all) =>
          all.findIndex((other) => isSame(place, other)) === at
      )
      .slice(0, SUGGESTIONS);
  }
}
