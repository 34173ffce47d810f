// Share links, and all that whoever opens one may know.
import { z } from 'zod';
import { saying } from '../field-messages';
import { idField, instantField, latLngSchema } from './fields';
import { whereaboutsSchema } from './safety';
import { driverPublicSchema, tripSchema } from './trips';

export const linkTokenField = z
  .string()
  .refine(
    (token) => /^[\w-]{43}$/.test(token),
    saying(
      'Deben ser 32 bytes aleatorios en base64url',
      'This must be 32 random bytes in base64url'
    )
  );

export const shareLinkSchema = z.object({
  id: idField,
  tripId: idField,
  origin: z.enum([
    // Made by her app: to pass on now, or to keep for an emergency.
    'app',
    'standby',
    // Texted by the server.
    'contact',
    'automatic',
    'emergency',
    'recipient',
  ]),
  contactId: idField.nullable(),
  sentTo: z.string().nullable(),
  createdAt: instantField,
  openedAt: instantField.nullable(),
  /** Null until the trip ends. */
  expiresAt: instantField.nullable(),
  revoked: z.boolean(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type LinkOrigin = ShareLink['origin'];

/** Never a phone, surname, written address, fare or PIN. */
export const sharedTripSchema = tripSchema
  .pick({
    version: true,
    status: true,
    vehicleType: true,
    position: true,
    endedAt: true,
    checkInAt: true,
    allWellAt: true,
    emergencyAt: true,
    arrivedSafelyAt: true,
  })
  .extend({
    /** It carries a package, which she sent. */
    parcel: z.boolean(),
    passengerFirstName: z.string(),
    driver: driverPublicSchema
      .omit({ id: true, name: true, vehicleTypeId: true })
      .extend({ firstName: z.string() })
      .nullable(),
    /** What is left to drive, as an encoded polyline. */
    route: z.string().nullable(),
    /** From her own phone, during an emergency. */
    passengerPosition: whereaboutsSchema.nullable(),
    /** An alert about this trip is open. */
    operatorAlerted: z.boolean(),
    /** The ride ended five minutes ago, and she hasn't said that she arrived. */
    arrivalOverdue: z.boolean(),
  });
export type SharedTrip = z.infer<typeof sharedTripSchema>;

/** What to tell 911, beside the plate and the vehicle. */
export const lastStreetSchema = latLngSchema.extend({
  at: instantField,
  street: z.string().nullable(),
  city: z.string().nullable(),
});
export type LastStreet = z.infer<typeof lastStreetSchema>;
