// Vector tiles for the web maps, cut at import.
import type { Db } from '../database/connection';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export async function gzippedTile(db: Db, { z, x, y }: TileAddress) {
  const [tile] = await db.rows<{ gzipped: Buffer }>(
    'select gzipped from map_tiles where z = $1 and x = $2 and y = $3',
    [z, x, y]
  );
  return tile?.gzipped;
}
