// Raising an alert. It reaches the console, and the operator on call by SMS
// and by e-mail, each in its own job so that neither waits for the other.
import type { AlertKind } from '@ohtli/contract';
import type { Tx } from '../../database/connection';
import type { TripRecord } from '../../database/models/trips';
import { found } from '../../errors/refusal';
import { alertNotice } from '../../i18n/alert-texts';
import type { Context } from '../context';
import { enqueue, type Job } from '../job';
import { reviseTrip } from '../trips/locked-trip';

async function noticeOf({ db, settings }: Context, alertId: string) {
  const alert = found(await db.safetyAlerts.findByPk(alertId));
  const trip = found(await db.trips.findByPk(alert.tripId));
  return alertNotice(
    alert.kind,
    trip.driver,
    `${settings.PUBLIC_URL}/console/trips/${trip.id}`
  );
}

export const alertTextJob: Job<{ alertId: string }> = {
  name: 'alert-text',
  lane: 'urgent',
  async run(ctx, { alertId }) {
    const { text } = await noticeOf(ctx, alertId);
    await ctx.sms.send(
      { to: ctx.settings.OPERATOR_PHONE, text },
      { urgent: true }
    );
  },
};

export const alertMailJob: Job<{ alertId: string }> = {
  name: 'alert-mail',
  lane: 'mail',
  async run(ctx, { alertId }) {
    const notice = await noticeOf(ctx, alertId);
    await ctx.mail.send({ to: ctx.settings.OPERATOR_EMAIL, ...notice });
  },
};

/** `trip` is locked by `tx`. False if one of its kind is open already. */
export async function raiseAlert(
  ctx: Context,
  trip: TripRecord,
  alert: { kind: AlertKind; id?: string },
  tx: Tx
): Promise<boolean> {
  const where = { tripId: trip.id, kind: alert.kind, resolvedAt: null };
  if (await ctx.db.safetyAlerts.count({ where, transaction: tx })) return false;

  const raisedAt = ctx.clock.now();
  const { id: alertId } = await ctx.db.safetyAlerts.create(
    { ...alert, tripId: trip.id, raisedAt },
    { transaction: tx }
  );
  await enqueue(ctx, alertTextJob, { alertId }, tx);
  await enqueue(ctx, alertMailJob, { alertId }, tx);
  const changes = alert.kind === 'emergency' ? { emergencyAt: raisedAt } : {};
  await reviseTrip(ctx, trip, changes, tx);
  return true;
}
