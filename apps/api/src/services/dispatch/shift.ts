// A driver's working day: online or not, and the offer or trip at hand.
import { firstName, type Pose, type Shift } from '@ohtli/contract';
import { shiftRow } from '../../database/queries/shift';
import { found, Refusal } from '../../errors/refusal';
import type { Dated } from '../../utils/dated';
import type { Context } from '../context';
import { passOnOpenOffer } from './answers';
import { recordPosition } from './positions';

export async function shiftOf(
  ctx: Context,
  driverId: string
): Promise<Dated<Shift>> {
  const row = found(await shiftRow(ctx.db, driverId));
  if (row.id === null) return { online: row.online, offer: null, trip: null };

  const {
    online,
    id,
    status,
    version,
    leg,
    passengerName,
    pinRequired,
    parcelRecipientName,
    parcelNotes,
    offerId,
    etaS,
    expiresAt,
    ...errand
  } = row;
  if (offerId !== null) {
    return {
      online,
      trip: null,
      offer: { ...errand, id: offerId, tripId: id, etaS, expiresAt },
    };
  }
  const passengerFirstName = firstName(passengerName);
  return {
    online,
    offer: null,
    trip: {
      ...errand,
      id,
      status,
      version,
      leg,
      passengerFirstName,
      pinRequired,
      parcelRecipientName,
      parcelNotes,
    },
  };
}

export async function beginShift(ctx: Context, driverId: string, car: Pose) {
  if (!ctx.map.covers(car)) throw new Refusal('outside_service_area');
  await recordPosition(ctx, driverId, car);
  // Dispatch reads positions from the database.
  await ctx.tracker.save();
  await ctx.db.drivers.update({ online: true }, { where: { id: driverId } });
}

export async function endShift(ctx: Context, driverId: string) {
  await ctx.db.drivers.update({ online: false }, { where: { id: driverId } });
  await passOnOpenOffer(ctx, driverId);
}
