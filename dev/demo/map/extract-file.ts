// Lends a generated map as a file.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function withExtractFile<Result>(
  extract: Buffer,
  work: (file: string) => Promise<Result>
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'ohtli-'));
  const file = join(folder, 'generated.osm.pbf');
  try {
    await writeFile(file, extract);
    return await work(file);
  } finally {
    await rm(folder, { recursive: true });
  }
}
