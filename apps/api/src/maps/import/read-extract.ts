// Streams the elements of an OpenStreetMap extract, a block at a time.
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { OSMTransform } from 'osm-pbf-parser-node';
import { SetupError } from '../../errors/setup-error';

export type Tags = Partial<Record<string, string>>;

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | OsmRelation;

export type Report = (progress: string) => void;

const REPORT_EVERY_MS = 2000;

// Given anything else, the parser would buffer it whole in search of a header.
async function checkFormat(file: string): Promise<void> {
  const start = await buffer(createReadStream(file, { end: 63 }));
  if (start.includes('OSMHeader')) return;
  if (start.length === 0) throw new SetupError(`${file} is empty.`);
  throw new SetupError(
    /<\?xml|<osm/.test(start.toString())
      ? `${file} is XML. Convert it to PBF first: osmium cat ${file} -o map.osm.pbf`
      : `${file} is not an OpenStreetMap extract in PBF format (.osm.pbf).`
  );
}

async function* blocksOf(file: string, onBytes: (count: number) => void) {
  const parser = new OSMTransform();
  const source = createReadStream(file);
  try {
    // The parser throws from `write`, which a pipe would leave uncaught.
    for await (const bytes of source) {
      parser.write(bytes);
      for (let block; (block = parser.read() as object[] | null);) yield block;
      onBytes(source.bytesRead);
    }
    yield* parser.end() as AsyncIterable<object[]>;
  } catch {
    throw new SetupError(`${file} is cut short or damaged. Download it again.`);
  }
}

export async function* readExtract(
  file: string,
  report: Report
): AsyncGenerator<OsmElement[]> {
  await checkFormat(file);
  const { size } = await stat(file);
  let reportedAt = performance.now();
  const onBytes = (count: number) => {
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    report(`  ${Math.floor((100 * count) / size)}%`);
  };
  for await (const block of blocksOf(file, onBytes)) {
    yield block.filter((element): element is OsmElement => 'type' in element);
  }
}
