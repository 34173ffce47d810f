// Makes a release by the Dockerfile's own steps, outside the checkout, and runs it.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../../dev/server/environment';

const run = promisify(execFile);

// The checkout's own tools must not stand in for any that a release lacks.
const PATH = process.env.PATH.split(delimiter)
  .filter((folder) => !folder.startsWith(PROJECT_ROOT))
  .join(delimiter);

/** Zero if nothing answers. */
export const statusOf = (url: string, init?) =>
  fetch(url, init).then(
    ({ status }) => status,
    () => 0
  );

export async function makeRelease() {
  const cwd = await mkdtemp(join(tmpdir(), 'ohtli-release-'));
  const { stdout } = await run(
    'git',
    ['ls-files', '-coz', '--exclude-standard'],
    { cwd: PROJECT_ROOT }
  );
  for (const file of stdout.split('\0').filter(Boolean)) {
    const source = join(PROJECT_ROOT, file);
    if (existsSync(source)) await cp(source, join(cwd, file));
  }

  const env = { ...process.env, PATH, npm_config_prefer_offline: 'true' };
  const shell = (command: string) => run('sh', ['-c', command], { cwd, env });
  const dockerfile = await readFile(join(cwd, 'infra/Dockerfile'), 'utf8');
  for (const step of dockerfile.match(/(?<=^RUN ).+/gm)) await shell(step);
  await shell('rm -rf dev test bench');

  const options = (settings) => ({ cwd, env: { PATH, ...settings } });
  return {
    has: (path: string) => existsSync(join(cwd, path)),
    npm: (args: string[], settings = {}) => run('npm', args, options(settings)),
    start(settings) {
      const child = spawn('npm', ['start'], options(settings));
      const exited = once(child, 'close');
      const server = {
        url: `http://127.0.0.1:${settings.PORT}`,
        log: '',
        async answers(health: number) {
          assert.equal(child.exitCode, null, server.log);
          return (await statusOf(`${server.url}/health`)) === health;
        },
        /** Resolves to the exit status. */
        async stop() {
          child.kill('SIGTERM');
          return (await exited)[0];
        },
      };
      for (const output of [child.stdout, child.stderr])
        output.on('data', (bytes) => (server.log += bytes));
      return server;
    },
    discard: () => rm(cwd, { recursive: true }),
  };
}

/** Answers as Kannel's smsbox does, and keeps the texts, newest first. */
export async function listenAsKannel() {
  const texts = [];
  const listener = createServer((request, response) => {
    texts.unshift(
      Object.fromEntries(new URL(request.url, 'http://kannel').searchParams)
    );
    response.writeHead(202).end('0: Accepted for delivery');
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    sentTo: (phone: string) => texts.filter(({ to }) => to === phone),
    close: () => listener.close(),
  };
}
