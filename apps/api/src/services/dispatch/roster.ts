// The drivers that the driver app's back office has admitted.
import type { Parsed } from '@ohtli/contract';
import { locking } from '../../database/connection';
import { found, Refusal } from '../../errors/refusal';
import { newToken, tokenHash } from '../../utils/secrets';
import { replaceToken } from '../accounts/tokens';
import type { Context } from '../context';
import { publicProfile } from './public-profile';
import { endShift } from './shift';

export async function admitDriver(
  ctx: Context,
  details: Parsed<'publishDriver'>
) {
  if (!(await ctx.db.vehicleTypes.findByPk(details.vehicleTypeId))) {
    throw new Refusal('vehicle_type_unavailable', { field: 'vehicleTypeId' });
  }
  const [driver] = await ctx.db.drivers.upsert(details);
  return publicProfile(driver);
}

function setToken(ctx: Context, id: string, hash: string | null) {
  return ctx.db.transaction(async (tx) => {
    const driver = found(await ctx.db.drivers.findByPk(id, locking(tx)));
    await replaceToken(ctx, driver, hash, tx);
  });
}

export async function issueToken(ctx: Context, driverId: string) {
  const token = newToken();
  await setToken(ctx, driverId, tokenHash(token));
  return { token };
}

export async function withdrawToken(ctx: Context, driverId: string) {
  await setToken(ctx, driverId, null);
  await endShift(ctx, driverId);
}
