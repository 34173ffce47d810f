// npm test [-- SUITE...]. Imports the demo map once, into a database that each
// test file then copies.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { exitWith } from '@ohtli/api/errors/setup-error';
import { prepareDatabase } from '../dev/server/prepare';
import { scratchEnvironment } from '../dev/server/scratch';

const nodeTests = (folders: string) =>
  `tsx --test --test-reporter=spec --test-concurrency=3 $(find ${folders} -name node_modules -prune -o -name '*.test.ts' -print)`;

const SUITES = {
  unit: nodeTests('apps packages dev test/stand-ins'),
  api: nodeTests('test/api'),
  screens: 'jest -c test/screens/jest.config.cjs',
  faults: nodeTests('test/faults'),
  e2e: 'tsx test/e2e/build.ts && playwright test -c test/e2e',
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !(name in SUITES));
if (unknown) {
  console.error(
    `No suite is called ${unknown}. Choose from: ${Object.keys(SUITES).join(', ')}`
  );
  process.exit(1);
}

const { environment, discard } = await scratchEnvironment();
await prepareDatabase(environment).catch(exitWith);
// Ctrl-C ends the running suite, and the template is still dropped.
process.on('SIGINT', () => {});

const env = {
  ...process.env,
  TEMPLATE_DATABASE_URL: environment.DATABASE_URL,
  TEMPLATE_MAP_DIR: environment.MAP_DIR,
};
for (const name of asked.length > 0 ? asked : Object.keys(SUITES)) {
  console.log(`\n# ${name}`);
  const [status] = await once(
    spawn(SUITES[name], { env, shell: true, stdio: 'inherit' }),
    'exit'
  );
  process.exitCode = status ?? 1;
  if (status !== 0) break;
}
await discard();
