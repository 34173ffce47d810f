// The driver types the PIN that she says. Five wrong ones cancel that driver.
import { LIMITS } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { TripRecord } from '../../database/models/trips';
import { Refusal } from '../../errors/refusal';
import { sameSecret } from '../../utils/secrets';
import type { Context } from '../context';
import { cancelForDriver } from '../trips/cancellation';

/** Returns its refusal, to throw after `tx` commits and the try is counted. */
export async function checkPin(
  ctx: Context,
  trip: TripRecord,
  pin: string | undefined,
  tx: Tx
): Promise<Refusal | undefined> {
  if (!trip.boardingPin || trip.status !== 'driver_arrived') return undefined;
  if (!pin) return new Refusal('pin_required', { field: 'pin' });
  if (sameSecret(pin, trip.boardingPin)) return undefined;

  const wrongPins = trip.wrongPins + 1;
  const triesLeft = LIMITS.wrongPins - wrongPins;
  await trip.update({ wrongPins }, { transaction: tx });
  if (triesLeft === 0)
    await cancelForDriver(
      ctx,
      trip,
      { actor: 'driver', note: 'wrong_pin' },
      tx
    );
  const values = { triesLeft };
  return new Refusal('pin_wrong', { field: 'pin', values, details: values });
}
