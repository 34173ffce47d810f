// A deadline is a column. Any server may find that it has passed.
import type { Tx } from '../../database/connection';
import type { TripRecord } from '../../database/models/trips';
import type { Context } from '../context';

/** Does what is due, and says how many things it did. See jobs/catalog.ts. */
export type Deadline = (ctx: Context) => Promise<number>;

const BATCH = 50;

/**
 * `isDue` is an SQL condition on `trips`, in which `$1` is the present. `act`
 * must make it false. Each trip has its own transaction, so that one failure
 * holds up no other.
 */
export function tripDeadline(
  isDue: string,
  act: (ctx: Context, trip: TripRecord, tx: Tx) => Promise<void>
): Deadline {
  const due = `select id from trips where ${isDue}`;
  const claim = `${due} and id = $2 for no key update skip locked`;

  return async (ctx) => {
    const now = ctx.clock.now();
    let done = 0;
    for (const { id } of await ctx.db.rows<{ id: string }>(
      `${due} limit ${BATCH}`,
      [now]
    )) {
      await ctx.db
        .transaction(async (transaction) => {
          const [claimed] = await ctx.db.rows(claim, [now, id], transaction);
          const trip =
            claimed && (await ctx.db.trips.findByPk(id, { transaction }));
          if (!trip) return;
          await act(ctx, trip, transaction);
          done += 1;
        })
        .catch((err: unknown) =>
          ctx.log.error({ err, tripId: id }, 'A deadline failed')
        );
    }
    return done;
  };
}
