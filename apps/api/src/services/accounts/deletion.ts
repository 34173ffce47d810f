// Deleting an account: who she is and where she went are erased, and the
// receipts are kept.
import { isLive, type Parsed } from '@ohtli/contract';
import { locking, type Tx } from '../../database/connection';
import { Refusal } from '../../errors/refusal';
import type { Context } from '../context';
import { duesOf } from '../payments/dues';
import { erasePayments } from '../payments/erasure';
import { eraseSafetyData } from '../safety/erasure';
import { eraseTripDetails } from '../trips/erasure';
import { moveTrip } from '../trips/move-trip';
import { redeemCode } from './codes';
import { lockUser } from './lock-user';
import { replaceToken } from './tokens';

const TABLES_WHOLLY_HERS = [
  'emergency_contacts',
  'saved_places',
  'support_tickets',
  'company_leads',
  'trip_totals',
];

const NO_ONE = {
  phone: null,
  name: '',
  email: null,
  musicPreference: null,
  companyAccountId: null,
};

async function cancelBookings(ctx: Context, userId: string, tx: Tx) {
  const unended = await ctx.db.trips.findAll({
    where: { userId, endedAt: null },
    ...locking(tx),
  });
  if (unended.some(({ status }) => isLive(status)))
    throw new Refusal('trip_active');
  for (const booking of unended)
    await moveTrip(
      ctx,
      booking,
      { to: 'cancelled_by_passenger', actor: 'passenger' },
      tx
    );
}

export function eraseAccount(ctx: Context, userId: string) {
  return ctx.db.transaction(async (tx) => {
    const user = await lockUser(ctx, userId, tx);
    await cancelBookings(ctx, userId, tx);
    // First, since it locks her trips, whose locks come before their holds'.
    await eraseTripDetails(ctx, userId, tx);
    await erasePayments(ctx, user, tx);
    await eraseSafetyData(ctx, userId, tx);
    for (const table of TABLES_WHOLLY_HERS)
      await ctx.db.rows(
        `delete from ${table} where user_id = $1`,
        [userId],
        tx
      );
    await replaceToken(ctx, user, null, tx);
    const deletedAt = ctx.clock.now();
    await user.update({ ...NO_ONE, deletedAt }, { transaction: tx });
  });
}

/** For the web page. Signing in there would open an account, or end her app's token. */
export async function eraseAccountByCode(
  ctx: Context,
  { phone, code }: Parsed<'deleteAccountByCode'>
) {
  await redeemCode(ctx, phone, code);
  const user = await ctx.db.users.findOne({ where: { phone } });
  if (!user) throw new Refusal('no_account');
  await eraseAccount(ctx, user.id);
  const dues = await duesOf(ctx, { id: user.id, phone });
  return { owed: dues.reduce((sum, { amount }) => sum + amount, 0) };
}
