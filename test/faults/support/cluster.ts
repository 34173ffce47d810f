// Two server processes on one database, and clients that fail over between them.
import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { Refused } from '@ohtli/contract';
import { isAxiosError } from 'axios';
import { freePort } from '../../../dev/server/free-port';
import { eventually } from '../../support/assertions';
import { clientOf } from '../../support/people';

export const PATIENCE_MS = 120_000;
/** What the servers' connections are called in PostgreSQL. */
export const CONNECTION_NAME = 'ohtli under faults';
export const LOST_CONNECTION = /terminat|not queryable|ECONNRESET|EPIPE/i;

const isPassing = (error) =>
  isAxiosError(error) || (error instanceof Refused && error.status >= 500);

export class Cluster {
  /** The errors that the servers logged. */
  readonly errors = [];
  private readonly servers = [];
  private aheadS = 0;
  private turn = 0;

  constructor(private readonly environment) {}

  /** Each server in turn, dead or alive. */
  get url(): string {
    return this.servers[this.turn++ % this.servers.length].url;
  }

  async start() {
    await Promise.all([this.launch(0), this.launch(1)]);
  }

  /** Resolves once another has taken its place. */
  async kill(index: number) {
    this.servers[index].child.kill('SIGKILL');
    await this.launch(index);
  }

  async advance(seconds: number) {
    this.aheadS += seconds;
    await Promise.all(
      this.servers.map(({ child }) => {
        child.send(this.aheadS);
        return once(child, 'message');
      })
    );
  }

  /** Asks once. It gives nothing if the reply was lost or a failure. */
  attempt(token: string, name, input?) {
    return clientOf(this, token)(name, input).then(
      (reply) => ({ reply }),
      (error) => {
        if (!isPassing(error)) throw error;
      }
    );
  }

  /** Asks again until it has an answer, as the apps do. */
  clientOf(token: string) {
    return async (name, input?) =>
      (await eventually(() => this.attempt(token, name, input), PATIENCE_MS))
        .reply;
  }

  stop() {
    for (const { child } of this.servers) child.kill('SIGKILL');
  }

  private async launch(index: number) {
    const PORT = String(await freePort());
    const child = fork(join(import.meta.dirname, 'server-process.ts'), {
      execArgv: ['--import=tsx'],
      silent: true,
      env: {
        ...this.environment,
        PORT,
        PGAPPNAME: CONNECTION_NAME,
        CLOCK_AHEAD_S: String(this.aheadS),
      },
    });
    this.servers[index] = { child, url: `http://127.0.0.1:${PORT}` };

    let lastWords = '';
    child.stderr.on('data', (words) => (lastWords += words));
    createInterface(child.stdout).on('line', (line) =>
      this.errors.push(JSON.parse(line))
    );
    const [word] = await Promise.race([
      once(child, 'message'),
      once(child, 'close'),
    ]);
    const assertWasKilled = () =>
      assert.ok(child.killed, `A server crashed:\n${lastWords}`);
    if (word === 'listening') child.on('close', assertWasKilled);
    // One that loses the database while it starts gives up, to be started again.
    else if (!child.killed && LOST_CONNECTION.test(lastWords))
      await this.launch(index);
    else assertWasKilled();
  }
}
