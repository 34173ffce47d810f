// Safety alerts.
import type { alertEndpoints } from '@ohtli/contract/console';
import { alertsMatching } from '../../services/console/trips';
import { openAlerts, resolveAlert } from '../../services/safety/alert-desk';
import type { Controller } from '../handler';

export const alertsController: Controller<typeof alertEndpoints> = {
  listOpenAlerts: (ctx) => openAlerts(ctx),
  findAlerts: (ctx, { input }) => alertsMatching(ctx, input),
  closeAlert: (ctx, { caller, input: { id, resolution } }) =>
    resolveAlert(ctx, id, { resolvedBy: caller.name, resolution }),
};
