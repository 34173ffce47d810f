import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { PROJECT_ROOT } from '../../dev/server/environment';
import { runTool } from '../../dev/tools';

const output = await mkdtemp(join(tmpdir(), 'ohtli-bundles-'));
after(() => rm(output, { recursive: true }));

// Hermes ships no compiler for Linux on Arm.
const plainJs = process.platform === 'linux' && process.arch === 'arm64';
await runTool(
  'apps/passenger',
  [
    'expo',
    'export',
    '--source-maps',
    '--output-dir',
    output,
    ...(plainJs ? ['--no-bytecode'] : []),
  ],
  {
    env: { EXPO_PUBLIC_SERVER_URL: 'https://ohtli.example' },
    stdio: ['ignore', 'ignore', 'inherit'],
  }
);

const readJson = async (file) =>
  JSON.parse(await readFile(join(output, file), 'utf8'));
const { fileMetadata } = await readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];

  test(`the ${platform} bundle holds the real services, and nothing of dev/ or test/`, async () => {
    const { sources } = await readJson(`${bundle}.map`);
    const ours = sources
      .filter((file) => !file.includes('node_modules'))
      .map((file) => file.replace(PROJECT_ROOT, ''));
    for (const real of [
      'NativeMap.tsx',
      'NativeWhenPicker.tsx',
      'crashlytics.ts',
    ]) {
      assert.ok(ours.includes(`/apps/passenger/services/phone/${real}`), real);
    }
    assert.deepEqual(
      ours.filter((file) =>
        /^\/(dev|test|bench|packages\/web-map)\//.test(file)
      ),
      []
    );
  });

  test(`the ${platform} bundle is under 6.5 MB`, async (t) => {
    const { size } = await stat(join(output, bundle));
    t.diagnostic(`${(size / 1e6).toFixed(2)} MB`);
    assert.ok(size < 6.5e6);
  });
}
