// Starts the sweeps and the workers.
import { LANES } from '../database/job-queue';
import type { Context } from '../services/context';
import { startSweeping } from './sweep';
import { tidyUp } from './tidying';
import { LaneWorker } from './worker';

/** Returns a way to run all that is due now, and all that follows from it. */
export function startJobs(ctx: Context): () => Promise<void> {
  const sweep = startSweeping(ctx);
  const workers = new Map(
    LANES.map((lane) => [lane, new LaneWorker(ctx, lane)])
  );
  ctx.jobs.onQueued = (lane) => workers.get(lane)?.wake();
  ctx.background.every(500, 'Saving positions', () =>
    ctx.tracker.sightings.saveDue(ctx.clock.now())
  );
  ctx.background.every(60_000, 'Tidying', () => tidyUp(ctx));

  return async () => {
    let done;
    do {
      await ctx.background.settle();
      done = await sweep();
      for (const worker of workers.values()) done += await worker.drain();
    } while (done > 0);
  };
}
