// What OpenStreetMap's tags say about roads and areas.
import { categoryOf } from './categories';
import type { Tags } from './read-extract';

interface RoadClass {
  /** How the tiles draw it. */
  kind: 'major' | 'medium' | 'minor';
  prominence: number;
}

const MINOR: RoadClass = { kind: 'minor', prominence: 0.3 };
const ROAD_CLASSES = new Map<string | undefined, RoadClass>([
  ['motorway', { kind: 'major', prominence: 0.6 }],
  ['trunk', { kind: 'major', prominence: 0.6 }],
  ['primary', { kind: 'major', prominence: 0.6 }],
  ['secondary', { kind: 'medium', prominence: 0.6 }],
  ['tertiary', { kind: 'medium', prominence: 0.45 }],
  ['residential', MINOR],
  ['unclassified', MINOR],
  ['living_street', MINOR],
]);

const isRamp = (tags: Tags) => tags.highway?.endsWith('_link') ?? false;
const isSet = (value?: string) => value !== undefined && value !== 'no';

/** A public road for cars. */
export const isStreet = (tags: Tags) => ROAD_CLASSES.has(tags.highway);

/** Also ramps, and the walks and alleys that people give as addresses. */
export function roadClass(tags: Tags): RoadClass | undefined {
  if (isRamp(tags)) return MINOR;
  if (tags.area === 'yes') return undefined;
  const isLane =
    tags.highway === 'pedestrian' ||
    (tags.name && (tags.highway === 'service' || tags.highway === 'footway'));
  return isLane
    ? { kind: 'minor', prominence: 0.2 }
    : ROAD_CLASSES.get(tags.highway);
}

/** A car can stop here: no tunnel, bridge, ramp or expressway. */
export const hasKerb = (tags: Tags) =>
  isStreet(tags) &&
  tags.highway !== 'motorway' &&
  tags.highway !== 'trunk' &&
  !isSet(tags.tunnel) &&
  !isSet(tags.bridge);

export const isRoundabout = (tags: Tags) =>
  tags.junction === 'roundabout' ||
  tags.junction === 'circular' ||
  (tags.name?.startsWith('Glorieta') ?? false);

export function areaKind(tags: Tags): 'park' | 'water' | undefined {
  if (tags.natural === 'water' || tags.landuse === 'reservoir') return 'water';
  const isGreen =
    /^(park|garden|golf_course|nature_reserve)$/.test(tags.leisure ?? '') ||
    /^(forest|grass|cemetery|recreation_ground)$/.test(tags.landuse ?? '') ||
    tags.natural === 'wood';
  return isGreen ? 'park' : undefined;
}

export const isPlace = (tags: Tags) =>
  tags.name !== undefined && categoryOf(tags) !== undefined;

export const isHouse = (tags: Tags) =>
  tags['addr:housenumber'] !== undefined && tags['addr:street'] !== undefined;

const OTHER_NAMES = [
  'alt_name',
  'short_name',
  'loc_name',
  'official_name',
  'old_name',
  'name:es',
  'name:en',
  'iata',
];

export const otherNames = (tags: Tags): string[] =>
  OTHER_NAMES.flatMap((key) => tags[key]?.split(';') ?? []);

const ROAD_KEYS = new Set([
  'highway',
  'name',
  'junction',
  'tunnel',
  'bridge',
  ...OTHER_NAMES,
]);

/** Roads are most of a map, so they keep only the tags that are read. */
export const roadTags = (tags: Tags): Tags =>
  Object.fromEntries(
    Object.entries(tags).filter(([key]) => ROAD_KEYS.has(key))
  );
