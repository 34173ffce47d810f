// Runs the bundlers, for `npm run dev`, the tests and CI.
import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';
import { PROJECT_ROOT } from './server/environment';

// Expo needs no account or network here, and downloads no debugger.
const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** The front ends that the server serves from their dist/. */
export const VITE_APPS = ['apps/web', 'apps/admin'];

interface ToolOptions {
  env?: Record<string, string | undefined>;
  stdio?: StdioOptions;
}

/** Starts a program of node_modules in one of the project's folders. */
export function startTool(
  folder: string,
  [tool, ...args]: [string, ...string[]],
  { env, stdio }: ToolOptions = {}
) {
  return spawn(join(PROJECT_ROOT, 'node_modules/.bin', tool), args, {
    cwd: resolve(PROJECT_ROOT, folder),
    env: { ...process.env, ...QUIET_EXPO, ...env },
    stdio: stdio ?? ['ignore', 'inherit', 'inherit'],
  });
}

export async function runTool(
  ...what: Parameters<typeof startTool>
): Promise<void> {
  const [status] = await once(startTool(...what), 'exit');
  if (status !== 0)
    throw new Error(`${what[1].join(' ')} failed in ${what[0]}`);
}
