import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { build } from 'vite';
import { sizeBudget } from './size-budget';

test('the build fails when a page, with its lazy scripts and styles, is over budget', async (t) => {
  const root = await realpath(await mkdtemp(join(tmpdir(), 'ohtli-budget-')));
  t.after(() => rm(root, { recursive: true }));
  const fourKilobytes = () => randomBytes(4000).toString('base64');
  const files = {
    'index.html': `<script type="module">import('./lazy.js')</script>`,
    'lazy.js': `import './lazy.css'; console.log('${fourKilobytes()}')`,
    'lazy.css': `a::after { content: '${fourKilobytes()}' }`,
  };
  for (const [name, text] of Object.entries(files))
    await writeFile(join(root, name), text);

  const buildWithin = (gzippedBytes: number) =>
    build({
      root,
      logLevel: 'silent',
      plugins: [sizeBudget({ page: 'index', gzippedBytes })],
    });
  await buildWithin(12_000);
  await assert.rejects(buildWithin(8000), /of 8000 allowed/);
});
