// The map in use: the latest import that was there when this server started.
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { LatLng } from '@ohtli/contract';
import type { Db } from '../database/connection';
import { Refusal } from '../errors/refusal';
import { Roads } from './roads';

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

export class StreetMap {
  private constructor(private readonly loaded?: MapImport & { roads: Roads }) {}

  static async open(db: Db, mapDir: string): Promise<StreetMap> {
    const latest = await latestImport(db, mapDir);
    return new StreetMap(
      latest && { ...latest, roads: Roads.open(graphDirOf(mapDir, latest.id)) }
    );
  }

  get ready(): boolean {
    return this.loaded !== undefined;
  }

  get roads(): Roads {
    if (!this.loaded) throw new Refusal('map_unavailable');
    return this.loaded.roads;
  }

  covers({ lat, lng }: LatLng): boolean {
    if (!this.loaded) return false;
    const [west, south, east, north] = this.loaded.bounds;
    return lng >= west && lng <= east && lat >= south && lat <= north;
  }
}
