// Turns OpenStreetMap extracts into routes, places and tiles. The old map
// stays in use until one transaction replaces it whole.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { Db, Tx } from '../../database/connection';
import { reasonOf, SetupError } from '../../errors/setup-error';
import { activeCitiesWithoutStreets } from '../coverage';
import { graphDirOf } from '../street-map';
import { buildGraph } from './build-graph';
import { cutTiles } from './cut-tiles';
import { boundsOf, streetSpots } from './extent';
import { Gazetteer } from './gazetteer';
import { landmarksOf } from './landmarks';
import { MapFeatures } from './map-features';
import type { Report } from './read-extract';
import { MAP_TABLES, storeRows } from './store-rows';
import { tileLayers } from './tile-layers';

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

// Servers use the map before this one until they restart, so it stays.
const FORGET_OLD_IMPORTS = `
  delete from map_imports where id not in (
    select id from map_imports group by id order by max(serial) desc limit 2)
  returning id`;

/** Resolves to the ids of the maps that are no longer kept. */
async function storeMap(
  db: Db,
  id: string,
  features: MapFeatures,
  report: Report,
  tx: Tx
) {
  await db.rows(
    'insert into map_imports (id, bounds) values ($1, $2)',
    [id, JSON.stringify(boundsOf(features.roads))],
    tx
  );
  const old = await db.rows<{ id: string }>(FORGET_OLD_IMPORTS, [], tx);
  const forgotten = old.map((map) => map.id);
  for (const table of MAP_TABLES) {
    await db.rows(
      `delete from ${table} where map_id = any($1)`,
      [[id, ...forgotten]],
      tx
    );
  }

  report('Indexing places');
  const landmarks = landmarksOf(features.sites);
  await storeRows(db, id, streetSpots(features.roads), tx);
  const { places, houses } = await storeRows(
    db,
    id,
    new Gazetteer(features, landmarks).rows(),
    tx
  );
  await db.rows(`analyze ${MAP_TABLES.join()}`, [], tx);

  report('Cutting tiles');
  const tiles = await cutTiles(db, tileLayers(features, landmarks), tx);
  report(`Made ${places} places, ${houses} house numbers and ${tiles} tiles`);
  return forgotten;
}

async function refuseToStrandCities(db: Db, alreadyWithout: string[], tx: Tx) {
  const without = await activeCitiesWithoutStreets(db, tx);
  const stranded = without.filter((name) => !alreadyWithout.includes(name));
  if (stranded.length === 0) return;
  throw new SetupError(
    `The new map has no streets in ${stranded.join(', ')}, so the old one stays. An import replaces the whole map: give it the extracts of every active city, or deactivate the city first.`
  );
}

/** `alongside` makes changes that must take effect with the map, or not at all. */
export async function importMap(
  db: Db,
  mapDir: string,
  files: string[],
  report: Report,
  alongside?: (tx: Tx) => Promise<void>
) {
  const id = await mapIdOf(files);
  const features = new MapFeatures();
  for (const file of files) await features.read(file, report);

  report('Building routes');
  const isNew = await buildGraph(files, graphDirOf(mapDir, id));
  let unused = isNew ? [id] : [];
  try {
    unused = await db.transaction(async (tx) => {
      await db.rows('lock table map_imports in exclusive mode', [], tx);
      const alreadyWithout = await activeCitiesWithoutStreets(db, tx);
      const forgotten = await storeMap(db, id, features, report, tx);
      // No city is activated between the check and the commit.
      await db.rows('lock table cities in share row exclusive mode', [], tx);
      await alongside?.(tx);
      await refuseToStrandCities(db, alreadyWithout, tx);
      return forgotten;
    });
  } finally {
    for (const old of unused) {
      await rm(graphDirOf(mapDir, old), { recursive: true, force: true });
    }
  }
}
