// Builds Valhalla's routing graph from extracts.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { SetupError } from '../../errors/setup-error';
import { valhallaConfig } from '../valhalla-config';

// The package's own wrapper exits with 0 when this program crashes.
const BUILD_TILES = join(
  dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs')),
  process.platform,
  process.arch,
  'valhalla_build_tiles'
);

/** `graphDir` appears whole or not at all. False if it was there already. */
export async function buildGraph(files: string[], graphDir: string) {
  if (existsSync(graphDir)) return false;
  await mkdir(dirname(graphDir), { recursive: true });
  const workDir = await mkdtemp(`${graphDir}.building-`);
  const config = join(workDir, 'config.json');
  const built = join(workDir, 'graph');
  try {
    await writeFile(config, JSON.stringify(valhallaConfig(built)));
    const inputs = files.map((file) => resolve(file));
    await promisify(execFile)(BUILD_TILES, ['-c', config, ...inputs]).catch(
      (error: Error & { stderr?: string }) => {
        const reason = (error.stderr?.trim() || error.message.trim())
          .split('\n')
          .at(-1);
        throw new SetupError(
          `Could not build routes from ${files.join(', ')}: ${reason}`
        );
      }
    );
    await rename(built, graphDir);
    return true;
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
}
