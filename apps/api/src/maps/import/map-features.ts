// Picks out of an extract what the tiles draw and the search finds.
import type { Position } from 'geojson';
import { readExtract, type Tags } from './read-extract';

export interface MapFeature {
  tags: Tags;
  /** One position for a node, several for a way. */
  line: Position[];
}

export const ROAD_RANKS: Partial<Record<string, 'major' | 'medium' | 'minor'>> =
  {
    motorway: 'major',
    trunk: 'major',
    primary: 'major',
    secondary: 'medium',
    tertiary: 'medium',
    motorway_link: 'minor',
    trunk_link: 'minor',
    primary_link: 'minor',
    secondary_link: 'minor',
    tertiary_link: 'minor',
    residential: 'minor',
    unclassified: 'minor',
    living_street: 'minor',
    pedestrian: 'minor',
  };

export const roadRank = (tags: Tags) => ROAD_RANKS[tags.highway ?? ''];

export async function readFeatures(file: string): Promise<MapFeature[]> {
  const positions = new Map<number, Position>();
  const features: MapFeature[] = [];
  for await (const block of readExtract(file)) {
    for (const element of block) {
      if (element.type === 'node') {
        const position = [element.lon, element.lat];
        positions.set(element.id, position);
        if (element.tags?.name)
          features.push({ tags: element.tags, line: [position] });
      } else if (element.type === 'way' && element.tags) {
        const line = element.refs
          .map((id) => positions.get(id))
          .filter((position) => position !== undefined);
        if (line.length > 1) features.push({ tags: element.tags, line });
      }
    }
  }
  return features;
}
