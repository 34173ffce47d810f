// Turns OpenStreetMap extracts into routes, places and tiles. The old map
// stays in use until one transaction replaces it whole.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { Db } from '../../database/connection';
import { reasonOf, SetupError } from '../../errors/setup-error';
import { graphDirOf, type Bounds } from '../street-map';
import { buildGraph } from './build-graph';
import { cutTiles } from './cut-tiles';
import { indexPlaces } from './index-places';
import { readFeatures, roadRank, type MapFeature } from './map-features';

/** The same files give the same id on every server. */
export async function mapIdOf(files: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of files) {
    try {
      for await (const bytes of createReadStream(file))
        hash.update(bytes as Buffer);
    } catch (error) {
      throw new SetupError(`Cannot read ${file} (${reasonOf(error)}).`);
    }
  }
  return hash.digest('hex').slice(0, 16);
}

function boundsOf(features: MapFeature[]): Bounds {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const [lng = 0, lat = 0] of features.flatMap(({ line }) => line)) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

// Servers route on the map before this one until they restart, so it stays.
const FORGET_OLD_IMPORTS = `
  delete from map_imports where id not in (
    select id from map_imports group by id order by max(serial) desc limit 2)
  returning id`;

export async function importMap(
  db: Db,
  mapDir: string,
  files: string[],
  report: (progress: string) => void
) {
  const id = await mapIdOf(files);
  let features: MapFeature[] = [];
  for (const file of files) {
    report(`Reading ${file}`);
    const found = await readFeatures(file);
    if (!found.some(({ tags }) => roadRank(tags)))
      throw new SetupError(`${file} has no streets.`);
    features = features.concat(found);
  }

  report('Building routes');
  await buildGraph(files, graphDirOf(mapDir, id));

  const forgotten = await db.transaction(async (tx) => {
    report(`Indexed ${await indexPlaces(db, features, tx)} places`);
    report(`Cut ${await cutTiles(db, features, tx)} tiles`);
    await db.rows(
      'insert into map_imports (id, bounds) values ($1, $2)',
      [id, JSON.stringify(boundsOf(features))],
      tx
    );
    return db.rows<{ id: string }>(FORGET_OLD_IMPORTS, [], tx);
  });
  for (const old of forgotten) {
    await rm(graphDirOf(mapDir, old.id), { recursive: true, force: true });
  }
}
