// Work that no request waits for. It is logged if it fails, and shutdown
// waits for it.
import type { Logger } from 'pino';

export class Background {
  private readonly running = new Set<Promise<unknown>>();
  private readonly timers: NodeJS.Timeout[] = [];
  /** Long-running work checks this, and stops at its next step. */
  stopping = false;

  constructor(private readonly log: Logger) {}

  run(name: string, work: () => Promise<unknown>): void {
    const done = work()
      .catch((err: unknown) => this.log.error({ err }, `${name} failed`))
      .finally(() => this.running.delete(done));
    this.running.add(done);
  }

  /** A turn is skipped while the one before is still running. */
  every(intervalMs: number, name: string, work: () => unknown): void {
    let busy = false;
    const turn = async () => {
      if (busy) return;
      busy = true;
      try {
        await work();
      } finally {
        busy = false;
      }
    };
    this.timers.push(setInterval(() => this.run(name, turn), intervalMs));
  }

  /** Resolves when the work that is running now has ended. */
  async settle(): Promise<void> {
    await Promise.all(this.running);
  }

  async stop(): Promise<void> {
    this.stopping = true;
    this.timers.forEach(clearInterval);
    while (this.running.size > 0) await this.settle();
  }
}
