// Moves a dev server's time. The lead is kept in the database, so that time
// never runs backwards when the server restarts.
import type { OhtliServer } from '@ohtli/api/app';
import type { Db } from '@ohtli/api/database/connection';
import { RideWatch } from '@ohtli/contract';
import type { Fleet } from '../stand-ins/server/fleet/fleet';
import type { MovableClock } from '../stand-ins/server/movable-clock';

export async function restoreClock(db: Db, clock: MovableClock): Promise<void> {
  await db.rows(
    'create table if not exists dev_clock as select 0::float8 as ahead'
  );
  const [kept] = await db.rows<{ ahead: number }>(
    'select ahead from dev_clock'
  );
  clock.aheadS = kept?.ahead ?? 0;
}

/** A jump is not a driver's silence, so each was last heard that much later. */
export async function excuseSilence(db: Db, seconds: number): Promise<void> {
  await db.rows(
    `update driver_positions set heard_at = heard_at + make_interval(secs => $1)
     where driver_id in (select driver_id from driver_positions order by 1 for update)`,
    [seconds]
  );
}

/** Resolves after what fell due has run. */
export async function advanceClock(
  server: OhtliServer,
  { clock, fleet }: { clock: MovableClock; fleet: Fleet },
  seconds: number
): Promise<void> {
  const { db, tracker } = server.ctx;
  await tracker.save();
  await excuseSilence(db, seconds);
  await db.rows('update dev_clock set ahead = $1', [clock.aheadS + seconds]);
  clock.aheadS += seconds;
  // Nor did a car that is being driven stand still through it.
  for (const driverId of fleet.movingDriverIds) {
    const { ride } = tracker.trackOf(driverId);
    if (ride) ride.watch = Promise.resolve(new RideWatch());
  }
  await server.runDue();
}
