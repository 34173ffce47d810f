// Quotes, and the trips made from them.
import { z } from 'zod';
import { TRIP_STATUSES } from '../rules/trip-status';
import { musicField } from './accounts';
import { tariffSchema, vehicleTagSchema } from './cities';
import {
  blankable,
  centavosField,
  idField,
  instantField,
  nameField,
  noteField,
  phoneField,
  pointSchema,
} from './fields';
import { paymentStateField, payMethodSchema, returnUrlField } from './payments';
import { poseSchema, roadRouteSchema } from './places';

/** What she agrees to. A trip copies it from its quote, and it never changes. */
const termsSchema = z.object({
  cityId: idField,
  vehicleTypeId: idField,
  vehicleType: vehicleTagSchema,
  pickup: pointSchema,
  dropoff: pointSchema,
  scheduledFor: instantField.nullable(),
  /** Minutes from UTC in the pickup's city at the time of the ride. */
  utcOffsetMin: z.int(),
  distanceM: z.int(),
  durationS: z.int(),
  tariff: tariffSchema,
  fare: centavosField,
  co2OffsetKg: z.number(),
});

export const quoteSchema = termsSchema.extend({
  id: idField,
  userId: idField,
  expiresAt: instantField,
  /** Seconds until the nearest free car could arrive, if there is one. */
  etaS: z.int().nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const driverPublicSchema = z.object({
  id: idField,
  name: z.string(),
  photoUrl: z.string(),
  rating: z.number(),
  vehicleMake: z.string(),
  vehicleColor: z.string(),
  plate: z.string(),
  vehicleTypeId: idField,
});
export type DriverPublic = z.infer<typeof driverPublicSchema>;

export const carPositionSchema = poseSchema.extend({
  tripId: idField,
  at: instantField,
  /** By road to the pickup, or to the dropoff once she is aboard. */
  distanceM: z.int(),
  etaS: z.int(),
});
export type CarPosition = z.infer<typeof carPositionSchema>;

export const tripStatusField = z.enum(TRIP_STATUSES);

export const tripSummarySchema = termsSchema.extend({
  id: idField,
  userId: idField,
  quoteId: idField,
  status: tripStatusField,
  /** Rises with every change. An older version never replaces a newer. */
  version: z.int(),
  paymentMethodId: idField,
  paymentMethod: payMethodSchema.omit({ id: true }),
  paymentStatus: paymentStateField,
  driverId: idField.nullable(),
  driver: driverPublicSchema.nullable(),
  musicPreference: musicField.nullable(),
  parcelRecipientName: z.string().nullable(),
  parcelRecipientPhone: z.string().nullable(),
  parcelNotes: z.string().nullable(),
  rating: z.int().nullable(),
  comment: z.string().nullable(),
  cancelReason: z.string().nullable(),
  cancelFee: centavosField,
  requestedAt: instantField,
  searchingAt: instantField.nullable(),
  driverAssignedAt: instantField.nullable(),
  driverArrivedAt: instantField.nullable(),
  inProgressAt: instantField.nullable(),
  completedAt: instantField.nullable(),
  /** When it completed, was cancelled or found no driver. */
  endedAt: instantField.nullable(),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

export const tripSchema = tripSummarySchema.extend({
  /** The quoted route, as an encoded polyline. */
  polyline: z.string(),
  /** The route that the driver is following now. */
  leg: roadRouteSchema.nullable(),
  position: carPositionSchema.nullable(),
  driverCancellations: z.int(),
  /** She tells it to the driver, who can't start without it. */
  boardingPin: z.string().nullable(),
  /** When someone was first given a link. */
  sharedAt: instantField.nullable(),
  /** Why she is being asked whether all is well, until she answers. */
  checkIn: z.enum(['watcher', 'off_route', 'standstill']).nullable(),
  checkInAt: instantField.nullable(),
  allWellAt: instantField.nullable(),
  /** Set while an emergency that she raised is open. */
  emergencyAt: instantField.nullable(),
  arrivedSafelyAt: instantField.nullable(),
});
export type Trip = z.infer<typeof tripSchema>;
export type CheckInReason = NonNullable<Trip['checkIn']>;

export const parcelDetails = z.object({
  parcelRecipientName: nameField,
  parcelRecipientPhone: phoneField,
  parcelNotes: blankable(noteField),
});
export type Parcel = z.infer<typeof parcelDetails>;

export const tripRequest = z.object({
  quoteId: idField,
  paymentMethodId: idField,
  returnUrl: returnUrlField,
  /** Left out, her default applies. Null asks for no preference. */
  musicPreference: musicField.nullish(),
  parcelRecipientName: blankable(nameField),
  parcelRecipientPhone: blankable(phoneField),
  parcelNotes: blankable(noteField),
});

export const ratingDetails = z.object({
  rating: z.int().min(1).max(5),
  comment: blankable(noteField),
});
