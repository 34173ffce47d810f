// Runs one lane's queued jobs. pg-boss's own workers pass or fail a whole batch
// together, which would send a text twice because its neighbour failed.
import type PgBoss from 'pg-boss';
import type { JobOrder, Lane } from '../database/job-queue';
import type { Context } from '../services/context';
import { JOBS } from './catalog';

const AT_ONCE = 16;
const POLL_MS = 1000;

export class LaneWorker {
  private readonly hands = new Set<Promise<number>>();

  constructor(
    private readonly ctx: Context,
    readonly lane: Lane
  ) {
    ctx.background.every(POLL_MS, 'Polling for jobs', () => this.wake());
  }

  /** Puts one more hand to work, if there is room for it. */
  wake(): void {
    if (this.hands.size >= AT_ONCE || this.ctx.background.stopping) return;
    const hand = this.workUntilEmpty().finally(() => this.hands.delete(hand));
    this.hands.add(hand);
    this.ctx.background.run(`The ${this.lane} lane`, () => hand);
  }

  /** Runs the jobs that are ready, and says how many there were. */
  async drain(): Promise<number> {
    this.wake();
    const counts = await Promise.all(this.hands);
    return counts.reduce((sum, count) => sum + count, 0);
  }

  private async workUntilEmpty(): Promise<number> {
    let done = 0;
    while (!this.ctx.background.stopping) {
      const [job] = await this.ctx.jobs.boss.fetch<JobOrder>(this.lane);
      if (!job) break;
      this.wake();
      await this.perform(job);
      done += 1;
    }
    return done;
  }

  private async perform({ id, data }: PgBoss.Job<JobOrder>): Promise<void> {
    const { jobs, log } = this.ctx;
    try {
      const job = JOBS.find(({ name }) => name === data.name);
      if (!job) throw new Error('This server does not know the job');
      await job.run(this.ctx, data.args);
    } catch (err) {
      log.warn({ err, job: data.name }, 'A job failed and will be tried again');
      return jobs.boss.fail(this.lane, id);
    }
    await jobs.boss.deleteJob(this.lane, id);
  }
}
