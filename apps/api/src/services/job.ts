// Work that follows from a transaction and calls an outside service.
import type { Tx } from '../database/connection';
import type { Lane } from '../database/job-queue';
import type { Context } from './context';

/** List each in jobs/catalog.ts. One that throws is run again later. */
export interface Job<Args extends object> {
  name: string;
  lane: Lane;
  run(ctx: Context, args: Args): Promise<void>;
}

export const enqueue = <Args extends object>(
  ctx: Context,
  job: Job<Args>,
  args: Args,
  tx: Tx
) => ctx.jobs.add(job.lane, { name: job.name, args }, tx);
