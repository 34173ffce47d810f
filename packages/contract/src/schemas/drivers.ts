// What the driver app and its back office send and see.
import { z } from 'zod';
import { saying } from '../field-messages';
import { musicField } from './accounts';
import {
  centavosField,
  idField,
  instantField,
  nameField,
  phoneField,
  pointSchema,
  textField,
} from './fields';
import { paymentKindField } from './payments';
import { poseSchema, roadRouteSchema } from './places';
import { tripStatusField } from './trips';

export const driverDetails = z.object({
  id: idField,
  name: nameField,
  /** Only the operator's phone exchange ever learns it. */
  phone: phoneField,
  photoUrl: textField(2000).pipe(z.url({ protocol: /^https?$/ })),
  rating: z.number().min(1).max(5),
  vehicleMake: nameField,
  vehicleColor: nameField,
  plate: textField(12).min(1).toUpperCase(),
  vehicleTypeId: idField,
});

export const positionReport = poseSchema.extend({
  /** When it was measured, by the server's clock. Left out, it means now. */
  at: instantField.optional(),
});
export type PositionReport = z.infer<typeof positionReport>;

export const pinField = z
  .string()
  .max(20)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine(
    (pin) => /^\d{4}$/.test(pin),
    saying('Escribe los 4 dígitos', 'Enter all 4 digits')
  );

const errandSchema = z.object({
  pickup: pointSchema,
  dropoff: pointSchema,
  scheduledFor: instantField.nullable(),
  distanceM: z.int(),
  durationS: z.int(),
  fare: centavosField,
  paymentKind: paymentKindField,
  musicPreference: musicField.nullable(),
});

export const tripOfferSchema = errandSchema.extend({
  id: idField,
  tripId: idField,
  /** Seconds by road to the pickup. */
  etaS: z.int(),
  expiresAt: instantField,
});
export type TripOffer = z.infer<typeof tripOfferSchema>;

export const assignmentSchema = errandSchema.extend({
  id: idField,
  status: tripStatusField,
  version: z.int(),
  passengerFirstName: z.string(),
  /** Starting the ride takes the PIN that she says. */
  pinRequired: z.boolean(),
  parcelRecipientName: z.string().nullable(),
  parcelNotes: z.string().nullable(),
  leg: roadRouteSchema.nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** Everything a driver's screen shows. */
export const shiftSchema = z.object({
  online: z.boolean(),
  offer: tripOfferSchema.nullable(),
  trip: assignmentSchema.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;
