// Her safety choices, and the alerts that reach the operator.
import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { AUTO_SHARE_MODES } from '../rules/sharing';
import { idField, instantField, latLngSchema } from './fields';
import { poseSchema } from './places';
import { driverPublicSchema, tripStatusField } from './trips';

export const safetyChoicesSchema = z.object({
  boardingPin: z.boolean(),
  autoShare: z.enum(AUTO_SHARE_MODES),
  autoShareContactIds: z.array(idField).max(LIMITS.emergencyContacts),
});
export type SafetyChoices = z.infer<typeof safetyChoicesSchema>;

export const whereaboutsSchema = latLngSchema.extend({ at: instantField });
export type Whereabouts = z.infer<typeof whereaboutsSchema>;

export const ALERT_KINDS = [
  'emergency',
  'watcher',
  'check_in_unanswered',
  'driver_silent',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const safetyAlertSchema = z.object({
  id: idField,
  kind: z.enum(ALERT_KINDS),
  raisedAt: instantField,
  tripId: idField,
  tripStatus: tripStatusField,
  passenger: z.object({
    id: idField,
    name: z.string(),
    phone: z.string().nullable(),
  }),
  /** From her own phone, during an emergency. */
  passengerPosition: whereaboutsSchema.nullable(),
  /** When she last said that all is well. It ends no alert. */
  allWellAt: instantField.nullable(),
  driver: driverPublicSchema.nullable(),
  carPosition: poseSchema.extend({ at: instantField }).nullable(),
  resolvedAt: instantField.nullable(),
  resolvedBy: z.string().nullable(),
  resolution: z.string().nullable(),
});
export type SafetyAlert = z.infer<typeof safetyAlertSchema>;
