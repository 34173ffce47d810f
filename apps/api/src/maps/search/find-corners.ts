// Where a street like the first that she typed meets one like the second.
import type { Word } from '../words/words';
import { metresTo, type Found, type Search } from './found';
import type { Match } from './name-index';
import { scoreOf } from './ranking';
import type { CornerReading } from './readings';
import { streetPair } from './street-names';

// A metropolis has hundreds of streets called Hidalgo.
const NAMESAKES = 200;
const MOST_CORNERS = 20;
// That both exist and meet is no accident.
const CORNER_BONUS = 0.1;

function streetsLike({ index, near }: Search, words: Word[]) {
  const streets = index.matches(words, {
    near,
    kind: 'street',
    count: NAMESAKES,
  });
  return new Map(streets.map((street) => [street.id, street]));
}

const fitsAsWell = (rival: Match | undefined, street: Match) =>
  rival !== undefined && rival.explains >= street.explains;

export async function findCorners(
  search: Search,
  [first, second]: CornerReading
) {
  const streets = streetsLike(search, first);
  const crosses = streetsLike(search, second);
  if (streets.size === 0 || crosses.size === 0) return [];
  const corners = await search.queries.cornersBetween(
    [...streets.keys()],
    [...crosses.keys()]
  );

  return corners
    .flatMap(
      ({
        streetId,
        crossId,
        streetName,
        crossName,
        ...spot
      }): (Found & Pick<Match, 'isComplete'>)[] => {
        const [street, cross] = [streets.get(streetId), crosses.get(crossId)];
        if (!street || !cross) return [];
        // "Orozco y Berra" is one name, though the street meets its own alley.
        if (
          fitsAsWell(streets.get(crossId), street) &&
          fitsAsWell(crosses.get(streetId), cross)
        )
          return [];

        const mean = (key: 'explains' | 'covered' | 'prominence') =>
          (street[key] + cross[key]) / 2;
        const fit = { explains: mean('explains'), covered: mean('covered') };
        return [
          {
            ...spot,
            ...fit,
            kind: 'corner',
            name: streetPair(streetName, crossName),
            isComplete: street.isComplete && cross.isComplete,
            score:
              scoreOf(fit, mean('prominence'), metresTo(spot, search)) +
              CORNER_BONUS,
          },
        ];
      }
    )
    .filter(search.accepts)
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_CORNERS);
}
