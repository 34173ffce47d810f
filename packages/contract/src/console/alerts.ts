// Safety alerts, which stay in front of every operator until one resolves them.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { byId, idField, noteField } from '../schemas/fields';
import { safetyAlertSchema } from '../schemas/safety';
import { changing, listing, pageInput, reading } from './kinds';

export const listedAlertSchema = safetyAlertSchema.pick({
  id: true,
  kind: true,
  tripId: true,
  raisedAt: true,
  resolvedAt: true,
  resolvedBy: true,
  resolution: true,
});
export type ListedAlert = z.infer<typeof listedAlertSchema>;

export const alertEndpoints = {
  listOpenAlerts: {
    ...reading,
    summary: 'Every unresolved alert, oldest first, with whom to call',
    path: '/console/alerts/open',
    reply: z.array(safetyAlertSchema),
  },
  findAlerts: {
    ...listing,
    summary: "A trip's or a driver's alerts, newest first",
    path: '/console/alerts',
    input: pageInput.extend({
      tripId: idField.optional(),
      driverId: idField.optional(),
    }),
    reply: z.array(listedAlertSchema),
  },
  closeAlert: {
    ...changing,
    summary: 'Resolve an alert, saying what was done',
    path: '/console/alerts/:id/resolve',
    input: byId.extend({ resolution: noteField.min(1) }),
    reply: safetyAlertSchema,
  },
} as const satisfies EndpointTable;
