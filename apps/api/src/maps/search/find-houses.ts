// A number on a street: where the map has it, or else the best guess for her
// to correct.
import { metresBetween, pointBetween, type LatLng } from '@ohtli/contract';
import type { StreetMark } from '../../database/queries/places';
import { leastBy } from '../../utils/lists';
import { isTelling } from '../words/lexicon';
import { wordsOf } from '../words/words';
import { metresTo, type Found, type Search } from './found';
import { scoreOf, shortlist } from './ranking';
import type { HouseReading } from './readings';
import { briefly } from './street-names';

const STREETS = 5;
const LEAST_EXPLAINED = 0.6;
const MAPPED_BONUS = 0.1;
// One known house says little about a number many blocks away.
const NEARBY_NUMBERS = 60;

export interface Clues {
  /** What followed "esquina" or "entre". */
  crossWords: string[];
  /** The colonia or postcode that she gave. */
  area?: LatLng;
}

function byNumbering(marks: StreetMark[], number: number): LatLng | undefined {
  const houses = marks.flatMap((mark) =>
    mark.number === null ? [] : { ...mark, gap: mark.number - number }
  );
  const below = leastBy(houses, ({ gap }) => (gap < 0 ? -gap : Infinity));
  const above = leastBy(houses, ({ gap }) => (gap > 0 ? gap : Infinity));
  if (below && above)
    return pointBetween(below, above, below.gap / (below.gap - above.gap));
  const only = below ?? above;
  return only && Math.abs(only.gap) <= NEARBY_NUMBERS ? only : undefined;
}

function byCrossStreet(marks: StreetMark[], { crossWords }: Clues) {
  return leastBy(marks, ({ crossName }) => {
    const shared = wordsOf(crossName ?? '').filter(
      (word) => isTelling(word) && crossWords.includes(word)
    );
    return 1 / shared.length;
  });
}

/** A corner or a house, so that the guess lies on the street. */
function guess(marks: StreetMark[], { number }: HouseReading, clues: Clues) {
  const target =
    byCrossStreet(marks, clues) ??
    (number === undefined ? undefined : byNumbering(marks, number)) ??
    clues.area;
  return target && leastBy(marks, (mark) => metresBetween(mark, target));
}

export async function findHouses(
  search: Search,
  reading: HouseReading,
  clues: Clues
): Promise<Found[]> {
  const streets = shortlist(
    search.index.matches(reading.street, {
      ...search,
      kind: 'street',
      count: STREETS,
    })
  ).filter(({ explains }) => explains >= LEAST_EXPLAINED);
  if (streets.length === 0) return [];
  const ids = streets.map(({ id }) => id);
  const [places, allMarks] = await Promise.all([
    search.queries.places(ids),
    search.queries.marksAlong(ids),
  ]);
  const digits = String(reading.number);

  return streets
    .flatMap((street): Found[] => {
      const place = places.get(street.id);
      if (!place) return [];
      const isPartOfName =
        wordsOf(place.name).includes(digits) &&
        !reading.street.some(({ meant }) => meant === digits);
      if (isPartOfName) return [];

      const marks = allMarks.filter(({ streetId }) => streetId === street.id);
      const house = leastBy(
        marks.filter(({ number }) => number === reading.number),
        (mark) => metresTo(mark, search)
      );
      const spot = {
        ...street,
        ...place,
        ...(house ?? guess(marks, reading, clues)),
      };
      const corner = leastBy(
        marks.filter(({ crossName }) => crossName),
        (mark) => metresBetween(mark, spot)
      );
      const score = scoreOf(street, street.prominence, metresTo(spot, search));
      return [
        {
          ...spot,
          kind: 'address',
          name: `${briefly(place.name)} ${reading.label}`,
          near: corner?.crossName,
          ...(house
            ? { score: score + MAPPED_BONUS }
            : { score, approximate: true }),
        },
      ];
    })
    .filter(search.accepts);
}
