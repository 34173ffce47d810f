// Where a map has streets.
import type { Bounds } from '../street-map';
import type { Road } from './map-features';
import { isStreet } from './osm-tags';
import { spotOf, type MapRow } from './store-rows';

// About 200 m.
const CELLS_PER_DEGREE = 500;

export function boundsOf(roads: Road[]): Bounds {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const { line } of roads) {
    for (const { lat, lng } of line) {
      west = Math.min(west, lng);
      south = Math.min(south, lat);
      east = Math.max(east, lng);
      north = Math.max(north, lat);
    }
  }
  return [west, south, east, north];
}

/** One point on a street for every few blocks. */
export function* streetSpots(roads: Road[]): Generator<MapRow> {
  const taken = new Set<string>();
  for (const { line } of roads.filter(({ tags }) => isStreet(tags))) {
    for (const point of line) {
      const cell = `${Math.round(point.lat * CELLS_PER_DEGREE)} ${Math.round(point.lng * CELLS_PER_DEGREE)}`;
      if (!taken.has(cell)) yield ['street_spots', { spot: spotOf(point) }];
      taken.add(cell);
    }
  }
}
