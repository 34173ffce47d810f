// Alerts as an operator sees and resolves them.
import type { SafetyAlert } from '@ohtli/contract';
import type { WhereOptions } from 'sequelize';
import type { AlertRow } from '../../database/models/safety';
import { found } from '../../errors/refusal';
import type { Dated } from '../../utils/dated';
import type { Context } from '../context';
import { reviseTrip, withLockedTrip } from '../trips/locked-trip';
import { carOf, withDate } from './whereabouts';

export async function describeAlert(
  ctx: Context,
  alert: AlertRow
): Promise<Dated<SafetyAlert>> {
  const trip = found(await ctx.db.trips.findByPk(alert.tripId));
  const { id, name, phone } = found(await ctx.db.users.findByPk(trip.userId));
  return {
    ...alert,
    tripStatus: trip.status,
    passenger: { id, name, phone },
    passengerPosition: withDate(alert.passengerPosition),
    allWellAt: trip.allWellAt,
    driver: trip.driver,
    carPosition: await carOf(ctx, trip),
  };
}

async function alertsWhere(ctx: Context, where: WhereOptions<AlertRow>) {
  const alerts = await ctx.db.safetyAlerts.findAll({
    where,
    order: ['raisedAt'],
    raw: true,
  });
  return Promise.all(alerts.map((alert) => describeAlert(ctx, alert)));
}

/** Oldest first. */
export const openAlerts = (ctx: Context) =>
  alertsWhere(ctx, { resolvedAt: null });

/** Open and resolved. */
export const alertsOfTrip = (ctx: Context, tripId: string) =>
  alertsWhere(ctx, { tripId });

/** Only this ends an alert. Resolving it again changes nothing. */
export async function resolveAlert(
  ctx: Context,
  id: string,
  verdict: { resolvedBy: string; resolution: string | null }
) {
  const alert = found(await ctx.db.safetyAlerts.findByPk(id));
  await withLockedTrip(ctx, { id: alert.tripId }, async (trip, transaction) => {
    await alert.reload({ transaction });
    if (alert.resolvedAt) return;
    const resolvedAt = ctx.clock.now();
    await alert.update({ ...verdict, resolvedAt }, { transaction });
    const changes = alert.kind === 'emergency' ? { emergencyAt: null } : {};
    await reviseTrip(ctx, trip, changes, transaction);
  });
  return describeAlert(ctx, alert.get());
}
