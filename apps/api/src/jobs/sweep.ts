// Compares every deadline with the clock, twice a second.
import pLimit from 'p-limit';
import type { Context } from '../services/context';
import { DEADLINES } from './catalog';

const SWEEP_MS = 500;

/** Returns a way to sweep at once, which says how many things were due. */
export function startSweeping(ctx: Context): () => Promise<number> {
  // Each kind has its own turn, so that a backlog of one delays no other.
  const sweeps = DEADLINES.map((deadline) => {
    const inTurn = pLimit(1);
    const sweep = () =>
      inTurn(async () => {
        let total = 0;
        for (let done; (done = await deadline(ctx)) > 0;) total += done;
        return total;
      });
    ctx.background.every(SWEEP_MS, 'A sweep', sweep);
    return sweep;
  });

  return async () => {
    let total = 0;
    for (const sweep of sweeps) total += await sweep();
    return total;
  };
}
