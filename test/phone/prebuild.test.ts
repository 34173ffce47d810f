import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { PROJECT_ROOT } from '../../dev/server/environment';
import { runTool } from '../../dev/tools';

// Inside the project, so that the copy finds its node_modules.
await mkdir(join(PROJECT_ROOT, '.cache'), { recursive: true });
const copy = await mkdtemp(join(PROJECT_ROOT, '.cache/prebuild-'));
after(() => rm(copy, { recursive: true }));

for (const part of ['package.json', 'app.config.ts', 'assets']) {
  await cp(join(PROJECT_ROOT, 'apps/passenger', part), join(copy, part), {
    recursive: true,
  });
}
await writeFile(join(copy, 'google-services.json'), '{}');
await writeFile(
  join(copy, 'GoogleService-Info.plist'),
  '<plist version="1.0"><dict/></plist>'
);
await runTool(copy, ['expo', 'prebuild', '--no-install'], {
  env: { EXPO_NO_GIT_STATUS: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const read = (file) => readFile(join(copy, file), 'utf8');

test('Android asks only for the network, location and vibration', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*remove)/g
    ),
  ];
  assert.deepEqual(asked.map(([, name]) => name).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  assert.match(manifest, /android:scheme="ohtli"/);
});

test('iOS asks only for location while in use, in both languages', async () => {
  const asked = (await read('ios/Ohtli/Info.plist')).match(
    /NS\w+UsageDescription/g
  );
  assert.deepEqual(asked, ['NSLocationWhenInUseUsageDescription']);
  assert.match(
    await read('ios/Ohtli/Supporting/es.lproj/InfoPlist.strings'),
    /tu ubicación/
  );
  assert.match(
    await read('ios/Ohtli/Supporting/en.lproj/InfoPlist.strings'),
    /your location/
  );
});
