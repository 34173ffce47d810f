// Gathers the many ways of a street into one, and keeps namesakes apart.
import type { LatLng } from '@ohtli/contract';
import { groupBy, leastBy, sumOf } from '../../utils/lists';
import { FILLERS, isTelling, STREET_TYPES } from '../words/lexicon';
import { isNumber, wordsOf } from '../words/words';
import { centreOf, endsOf, lengthM, mostCentral } from './lines';
import type { Road } from './map-features';
import { clustersOf } from './nearby';
import { hasKerb, otherNames, roadClass } from './osm-tags';

export interface Street extends LatLng {
  name: string;
  otherNames: string[];
  prominence: number;
  roads: Road[];
  /** A route such as Eje 4 Sur, which runs along streets with their own names. */
  isCorridor: boolean;
}

interface NamedRoad {
  name: string;
  road: Road;
}

// A street carries on past a park or an expressway. A corridor has no namesake.
const WIDEST_GAP_M = { street: 600, corridor: 5000 };
const LONG_STREET_M = 8000;
const LENGTH_PROMINENCE = 0.4;

const CORRIDOR =
  /^(Eje (\d+ ?A? (Norte|Sur|Oriente|Poniente)|Central)|Circuito Interior|(Anillo )?Periférico)/;

const corridorIn = (name: string) =>
  CORRIDOR.exec(name.replace(/ V[ií]al/, ''))?.[0];

function namesOf(road: Road): NamedRoad[] {
  const { name } = road.tags;
  const corridors = otherNames(road.tags)
    .flatMap((other) => corridorIn(other) ?? [])
    .filter((corridor) => corridor !== corridorIn(name ?? ''));
  return [...new Set([name ?? [], corridors].flat())].map((name) => ({
    name,
    road,
  }));
}

/** "Calle Xola" and "Avenida Xola" are one street, but not "Calle 2" and "Avenida 2". */
function identityOf(name: string): string {
  const words = wordsOf(name).filter((word) => !FILLERS.has(word));
  const isProper = words.some((word) => isTelling(word) && !isNumber(word));
  return (
    words.filter((word) => !isProper || !STREET_TYPES.has(word)).join(' ') ||
    name
  );
}

const totalM = (parts: NamedRoad[]) =>
  sumOf(parts, ({ road }) => lengthM(road.line));

/** Other names that hold for a good part of a street, and not for one block. */
function aliasesOf(name: string, parts: NamedRoad[]): string[] {
  const enoughM = totalM(parts) / 3;
  const surname = wordsOf(name).at(-1);
  return [...groupBy(parts, ({ road }) => otherNames(road.tags))]
    .filter(([, stretch]) => totalM(stretch) >= enoughM)
    .map(([alias]) => alias)
    .filter((alias) => !corridorIn(alias) || wordsOf(alias).at(-1) === surname);
}

function streetOf(parts: NamedRoad[]): Street {
  const roads = parts.map(({ road }) => road);
  const spellings = groupBy(parts, ({ name }) => [name]);
  const [name = ''] = leastBy(spellings, ([, same]) => -totalM(same)) ?? [];
  const ownRoads = parts.filter(({ name, road }) => name === road.tags.name);
  const aliases = aliasesOf(name, ownRoads);

  const withKerb = roads.filter(({ tags }) => hasKerb(tags));
  const stops = (withKerb.length > 0 ? withKerb : roads).flatMap(
    ({ line }) => line
  );
  const metres = totalM(parts);
  const byClass =
    sumOf(
      roads,
      ({ tags, line }) => (roadClass(tags)?.prominence ?? 0) * lengthM(line)
    ) / (metres || 1);
  const byLength = Math.min(1, Math.sqrt(metres / LONG_STREET_M));

  return {
    ...(mostCentral(stops) ?? centreOf(stops)),
    name,
    otherNames: [...new Set([...spellings.keys(), ...aliases])].filter(
      (other) => other !== name
    ),
    prominence: byClass + LENGTH_PROMINENCE * byLength,
    roads,
    isCorridor: ownRoads.length < parts.length / 2,
  };
}

export function streetsOf(roads: Road[]): Street[] {
  const namesakes = groupBy(roads.flatMap(namesOf), ({ name }) => [
    identityOf(name),
  ]);
  const endsAndMiddle = ({ road }: NamedRoad) => [
    ...endsOf(road.line),
    centreOf(road.line),
  ];
  const gapIn = (parts: NamedRoad[]) =>
    WIDEST_GAP_M[
      parts.some(({ name }) => corridorIn(name)) ? 'corridor' : 'street'
    ];
  return [...namesakes.values()]
    .flatMap((parts) => clustersOf(parts, endsAndMiddle, gapIn(parts)))
    .map(streetOf);
}
