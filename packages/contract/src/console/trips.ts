// Finding any trip, and putting it right.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import {
  byId,
  centavosField,
  idField,
  instantField,
  noteField,
} from '../schemas/fields';
import { dueSchema, ledgerLineSchema } from '../schemas/payments';
import { poseSchema } from '../schemas/places';
import { tripStatusField, tripSummarySchema } from '../schemas/trips';
import { changing, listing, pageInput, reading, searchField } from './kinds';

export const TRIP_GROUPS = [
  'live',
  'scheduled',
  'completed',
  'cancelled',
  'no_driver',
] as const;
export type TripGroup = (typeof TRIP_GROUPS)[number];

/** The part of a listed trip that is stored with the trip. */
export const tripLineSchema = tripSummarySchema.pick({
  id: true,
  status: true,
  requestedAt: true,
  scheduledFor: true,
  utcOffsetMin: true,
  pickup: true,
  dropoff: true,
  fare: true,
  cancelFee: true,
  paymentMethod: true,
  paymentStatus: true,
  driver: true,
  rating: true,
  comment: true,
});

export const passengerTagSchema = z.object({
  passengerName: z.string(),
  /** Null once her account is deleted. */
  passengerPhone: z.string().nullable(),
});
export type PassengerTag = z.infer<typeof passengerTagSchema>;

export const listedTripSchema = tripLineSchema.extend(passengerTagSchema.shape);
export type ListedTrip = z.infer<typeof listedTripSchema>;

export const tripFactsSchema = tripSummarySchema
  .pick({
    vehicleType: true,
    distanceM: true,
    durationS: true,
    co2OffsetKg: true,
    cancelReason: true,
    parcelRecipientName: true,
    parcelRecipientPhone: true,
  })
  .extend({ polyline: z.string() });

const tripDossierSchema = listedTripSchema.extend({
  ...tripFactsSchema.shape,
  cityName: z.string(),
  /** Where the car really went with her aboard, as an encoded polyline. */
  trail: z.string(),
  /** Where the car is, or was when the trip ended. */
  car: poseSchema.extend({ at: instantField }).nullable(),
  ledger: z.array(ledgerLineSchema),
  /** What has been paid and not given back. */
  paid: z.int(),
  due: dueSchema.nullable(),
  history: z.array(
    z.object({
      status: tripStatusField,
      actor: z.enum(['passenger', 'driver', 'system', 'operator']),
      driverName: z.string().nullable(),
      note: z.string().nullable(),
      at: instantField,
    })
  ),
});
export type TripDossier = z.infer<typeof tripDossierSchema>;

export const tripDeskEndpoints = {
  findTrips: {
    ...listing,
    summary: "Trips by a passenger's phone, a plate or an id, newest first",
    path: '/console/trips',
    input: pageInput.extend({
      q: searchField,
      group: z.enum(TRIP_GROUPS).optional(),
      driverId: idField.optional(),
    }),
    reply: z.array(listedTripSchema),
  },
  inspectTrip: {
    ...reading,
    summary: 'A trip with its history, trail and ledger',
    path: '/console/trips/:id',
    input: byId,
    reply: tripDossierSchema,
  },
  endStuckTrip: {
    ...changing,
    summary: 'End a trip, if it is still in the status that the operator saw',
    path: '/console/trips/:id/end',
    input: byId.extend({ status: tripStatusField, reason: noteField.min(1) }),
  },
  refundPayment: {
    ...changing,
    summary: 'Give back an amount, if `paid` is still what has been paid',
    path: '/console/trips/:id/refund',
    input: byId.extend({ amount: centavosField, paid: z.int() }),
  },
  waiveDue: {
    ...changing,
    summary: 'Forgive what is still due for a trip',
    path: '/console/trips/:id/waive',
    reply: z.object({ amount: centavosField }),
  },
} as const satisfies EndpointTable;
