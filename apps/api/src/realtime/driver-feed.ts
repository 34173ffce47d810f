// A driver gets offers and trip changes, and sends positions.
import { driverByTokenHash } from '../database/queries/callers';
import { Refusal } from '../errors/refusal';
import type { Context } from '../services/context';
import { recordPosition } from '../services/dispatch/positions';
import { shiftOf } from '../services/dispatch/shift';
import type { Feed } from './feed';
import { Rooms } from './peer';

export function driverFeed(ctx: Context): Feed {
  const byDriver = new Rooms();
  // A shift has no version, so each driver's are read and sent in turn.
  const sending = new Map<string, Promise<unknown>>();

  async function sendShift(driverId: string) {
    const send = () =>
      byDriver.refresh(driverId, async () => ({
        type: 'shift',
        shift: await shiftOf(ctx, driverId),
      }));
    const turn = sending.get(driverId)?.then(send, send) ?? send();
    sending.set(driverId, turn);
    await turn.finally(() => {
      if (sending.get(driverId) === turn) sending.delete(driverId);
    });
  }

  ctx.bus.on('shift', ({ driverId }) => {
    ctx.background.run('Sending a shift', () => sendShift(driverId));
  });

  return async (peer, tokenHash) => {
    const driver = await driverByTokenHash(ctx.db, tokenHash);
    if (!driver) return undefined;
    byDriver.join(driver.id, peer);
    await sendShift(driver.id);
    return async (message) => {
      if (message.type !== 'position') throw new Refusal('not_found');
      await recordPosition(ctx, driver.id, message);
    };
  };
}
