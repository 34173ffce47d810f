// Bundles the server and the contract into dist/. Libraries stay outside it.
import { build } from 'esbuild';
import manifest from './package.json';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/index.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(
    (name) => !name.startsWith('@ohtli/')
  ),
  logLevel: 'info',
});
