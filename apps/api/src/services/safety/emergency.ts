// She pressed Emergency. No state of the trip refuses it, since her phone may
// have been without a connection for long, and the driver may have ended it.
import type { Parsed } from '@ohtli/contract';
import { contactsOf } from '../accounts/contacts';
import { urgentTextQuotas } from '../accounts/text-quotas';
import type { Context } from '../context';
import { fitsQuotas } from '../quotas';
import { textLink } from '../sharing/texted-links';
import { reviseTrip, withLockedTrip } from '../trips/locked-trip';
import { tripOf } from '../trips/views';
import { raiseAlert } from './alerts';
import { NO_CHECK_IN } from './check-ins';

export async function declareEmergency(
  ctx: Context,
  rider: { id: string; phone: string },
  { id, alertId }: Parsed<'raiseEmergency'>
) {
  await withLockedTrip(ctx, { id, userId: rider.id }, async (trip, tx) => {
    // Sent again, it must not reopen what an operator has resolved.
    if (await ctx.db.safetyAlerts.findByPk(alertId, { transaction: tx }))
      return;
    if (!(await raiseAlert(ctx, trip, { kind: 'emergency', id: alertId }, tx)))
      return;

    // Asking for help answers a check-in.
    await trip.update(NO_CHECK_IN, { transaction: tx });
    // She may have texted the link kept on her phone, so now she can revoke it.
    await ctx.db.shareLinks.update(
      { origin: 'app' },
      { where: { tripId: id, origin: 'standby' }, transaction: tx }
    );
    const allowance = urgentTextQuotas(rider.phone, 'emergency');
    for (const to of await contactsOf(ctx, rider.id, tx)) {
      if (await fitsQuotas(ctx, allowance, tx))
        await textLink(ctx, trip, { origin: 'emergency', to }, tx);
    }
  });
  return tripOf(ctx, rider.id, id);
}

export function noteHerPosition(
  ctx: Context,
  userId: string,
  { id, lat, lng }: Parsed<'reportOwnPosition'>
) {
  return withLockedTrip(ctx, { id, userId }, async (trip, transaction) => {
    if (!trip.emergencyAt) return;
    await ctx.db.safetyAlerts.update(
      { passengerPosition: { lat, lng, at: ctx.clock.now().toISOString() } },
      {
        where: { tripId: id, kind: 'emergency', resolvedAt: null },
        transaction,
      }
    );
    await reviseTrip(ctx, trip, {}, transaction);
  });
}
