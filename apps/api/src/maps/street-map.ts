// The map in use: the latest import that was there when this server started.
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { LatLng } from '@ohtli/contract';
import type { Db } from '../database/connection';
import { MapQueries } from '../database/queries/places';
import { Refusal } from '../errors/refusal';
import { Roads } from './roads';
import type { Described } from './search/found';
import { namePin, PIN_SURROUNDINGS_M } from './search/name-pin';
import { PlaceSearch } from './search/place-search';

export type Bounds = [west: number, south: number, east: number, north: number];

export interface MapImport {
  id: string;
  bounds: Bounds;
}

export const graphDirOf = (mapDir: string, id: string) => resolve(mapDir, id);

/** Undefined unless its routing graph is in `mapDir`. */
export async function latestImport(db: Db, mapDir: string) {
  const [latest] = await db.rows<MapImport>(
    'select id, bounds from map_imports order by serial desc limit 1'
  );
  return latest && existsSync(graphDirOf(mapDir, latest.id))
    ? latest
    : undefined;
}

interface LoadedMap extends MapImport {
  roads: Roads;
  queries: MapQueries;
  places: PlaceSearch;
}

export class StreetMap {
  private constructor(private readonly loaded?: LoadedMap) {}

  static async open(db: Db, mapDir: string): Promise<StreetMap> {
    const latest = await latestImport(db, mapDir);
    if (!latest) return new StreetMap();
    const queries = new MapQueries(db, latest.id);
    return new StreetMap({
      ...latest,
      queries,
      roads: Roads.open(graphDirOf(mapDir, latest.id)),
      places: await PlaceSearch.open(queries),
    });
  }

  get ready(): boolean {
    return this.loaded !== undefined;
  }

  private get inUse(): LoadedMap {
    if (!this.loaded) throw new Refusal('map_unavailable');
    return this.loaded;
  }

  get roads(): Roads {
    return this.inUse.roads;
  }

  get places(): PlaceSearch {
    return this.inUse.places;
  }

  async describe(pin: LatLng): Promise<Described> {
    const { roads, queries } = this.inUse;
    const [kerbNames, neighbours] = await Promise.all([
      roads.streetNamesAt(pin),
      queries.neighboursOf(pin, PIN_SURROUNDINGS_M),
    ]);
    if (!kerbNames) throw new Refusal('no_street_nearby');
    return namePin(pin, kerbNames, neighbours);
  }

  covers({ lat, lng }: LatLng): boolean {
    if (!this.loaded) return false;
    const [west, south, east, north] = this.loaded.bounds;
    return lng >= west && lng <= east && lat >= south && lat <= north;
  }
}
