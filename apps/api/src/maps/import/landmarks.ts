// Turns named sites into places: one each, however often the map draws them.
import type { LatLng } from '@ohtli/contract';
import { groupBy } from '../../utils/lists';
import { plainText, wordsOf } from '../words/words';
import { categoryOf, type Category } from './categories';
import { mostCentral, type Line } from './lines';
import type { Site } from './map-features';
import { Nearby } from './nearby';
import { otherNames } from './osm-tags';
import type { Tags } from './read-extract';

export interface Landmark extends Category, LatLng {
  name: string;
  otherNames: string[];
  /** Its street and number, if the map gives them. */
  street?: string;
  outline?: Line;
}

// Branches of a chain can be a block apart, and so can a station's entrances.
const SAME_PLACE_M = { landmark: 100, station: 400, neighbourhood: 1500 };

function systemOf(tags: Tags): string | undefined {
  if (tags.railway === 'platform') return undefined;
  if (/metrob[uú]s/i.test(tags.network ?? '')) return 'Metrobús';
  const isMetro =
    tags.station === 'subway' ||
    tags.subway === 'yes' ||
    tags.railway === 'subway_entrance';
  return isMetro ? 'Metro' : undefined;
}

function landmarkOf({ tags, lat, lng, outline }: Site): Landmark[] {
  const category = categoryOf(tags);
  if (!tags.name || !category) return [];
  // To a driver, "Xola" is a street and "Metro Xola" is the station.
  const system = category.kind === 'station' ? systemOf(tags) : undefined;
  const needsSystem = system && !plainText(tags.name).includes('metro');
  const name = needsSystem ? `${system} ${tags.name}` : tags.name;
  const aliases = [tags.name, ...tags.name.split('/'), ...otherNames(tags)];
  const street = tags['addr:street'];
  return [
    {
      ...category,
      lat,
      lng,
      name,
      outline,
      otherNames: [...new Set(aliases)].filter((alias) => alias !== name),
      street: street && `${street} ${tags['addr:housenumber'] ?? ''}`.trim(),
    },
  ];
}

/** The most prominent first. */
export function landmarksOf(sites: Site[]): Landmark[] {
  const kept = new Map<string, Nearby<Landmark>>();
  return sites
    .flatMap(landmarkOf)
    .sort((a, b) => b.prominence - a.prominence)
    .filter((place) => {
      const keys = [place.name, ...place.otherNames].map(
        (name) => `${place.kind} ${wordsOf(name).join(' ')}`
      );
      if (keys.some((key) => kept.get(key)?.around(place).length)) return false;
      for (const key of keys) {
        const namesakes = kept.get(key) ?? new Nearby(SAME_PLACE_M[place.kind]);
        kept.set(key, namesakes);
        namesakes.add(place, place);
      }
      return true;
    });
}

/** A postcode lies amid the addresses that carry it. */
export function postcodesOf(sites: Site[]): Landmark[] {
  const byCode = groupBy(
    sites,
    ({ tags }) => tags['addr:postcode']?.match(/^\d{5}$/) ?? []
  );
  return [...byCode].flatMap(([code, addresses]) => {
    const middle = mostCentral(addresses);
    if (!middle) return [];
    const { lat, lng } = middle;
    const name = `C.P. ${code}`;
    return {
      kind: 'neighbourhood',
      name,
      otherNames: [],
      words: 'cp',
      prominence: 0,
      lat,
      lng,
    };
  });
}
