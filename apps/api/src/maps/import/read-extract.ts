// Streams the nodes and ways of an OpenStreetMap extract.
import { createReadStream } from 'node:fs';
import { OSMTransform } from 'osm-pbf-parser-node';
import { SetupError } from '../../errors/setup-error';

export type Tags = Partial<Record<string, string>>;

export type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type?: 'relation' };

export async function* readExtract(file: string): AsyncGenerator<OsmElement[]> {
  const parser = new OSMTransform();
  try {
    // The parser throws from `write`, which a pipe would leave uncaught.
    for await (const bytes of createReadStream(file)) {
      parser.write(bytes);
      for (let block; (block = parser.read() as OsmElement[] | null);)
        yield block;
    }
    yield* parser.end();
  } catch {
    throw new SetupError(
      `${file} is not a whole OpenStreetMap extract in PBF format (.osm.pbf).`
    );
  }
}
