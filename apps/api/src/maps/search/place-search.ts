// Reads a text every way that it could be meant, as a name, a corner or a
// house, and lets the results compete.
import { metresBetween, type LatLng } from '@ohtli/contract';
import type { MapQueries } from '../../database/queries/places';
import type { Word } from '../words/words';
import { findCorners } from './find-corners';
import { findHouses } from './find-houses';
import type { Described, Found, Search } from './found';
import { NameIndex, type Match } from './name-index';
import { areaBonus, shortlist } from './ranking';
import {
  cornerReadings,
  houseReadings,
  unmarkedCornerReadings,
} from './readings';
import { CONNECTORS, firstWords, splitAddress } from './split-address';

interface City {
  name: string;
  holds(point: LatLng): boolean;
}

const SUGGESTIONS = 8;
const MOST_AREAS = 6;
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

function bestOf(found: Found[], area?: LatLng): Found[] {
  const scored = found.map((place) => ({
    ...place,
    score: place.score + (area ? areaBonus(metresBetween(area, place)) : 0),
  }));
  return shortlist(scored)
    .filter(
      (place, at, all) => all.findIndex((other) => isSame(place, other)) === at
    )
    .slice(0, SUGGESTIONS);
}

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

  /** Only places inside `cities`, best first. */
  async find(
    text: string,
    cities: City[],
    near?: LatLng
  ): Promise<Described[]> {
    const { city, parts } = splitAddress(text, cities);
    const [head, ...rest] = parts;
    if (!head) return [];
    // A building's name may come before its street.
    const corners = parts.slice(0, 2).flatMap(cornerReadings);
    const houses = parts.slice(0, 2).flatMap(houseReadings);

    const inCity = this.searchIn(city ? [city] : cities, near);
    const area = areaIn(inCity, [
      ...houses.map((house) => house.rest),
      ...rest,
    ]);
    const search = { ...inCity, near: area ?? near };
    const clues = { area, crossWords: wordsAfterConnector(parts.flat()) };

    const named = this.index.matches(head, { ...search, count: SUGGESTIONS });
    if (city ?? rest[0]) {
      // It may all be one name, as Farmacia Guadalajara is in any city.
      const anywhere = { ...this.searchIn(cities, near), count: SUGGESTIONS };
      named.push(...this.index.matches(firstWords(text), anywhere));
    }
    const isUnderstood =
      corners.length > 0 || named.some(({ isComplete }) => isComplete);

    const found = await Promise.all([
      describe(search, named),
      ...corners.map((reading) => findCorners(search, reading)),
      ...houses.map((reading) => findHouses(search, reading, clues)),
      isUnderstood ? [] : unmarkedCorners(search, head),
    ]);
    return bestOf(found.flat(), area);
  }

  private searchIn(cities: City[], near?: LatLng): Search {
    const accepts = (point: LatLng) => cities.some((city) => city.holds(point));
    return { index: this.index, queries: this.queries, near, accepts };
  }
}
