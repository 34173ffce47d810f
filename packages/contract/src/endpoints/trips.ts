// From a fare to a rating.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { TRIP_STATUSES } from '../rules/trip-status';
import { citySchema } from '../schemas/cities';
import {
  blankable,
  byId,
  centavosField,
  idField,
  instantField,
  noInput,
  noteField,
  pointSchema,
} from '../schemas/fields';
import { roadRouteSchema } from '../schemas/places';
import {
  quoteSchema,
  ratingDetails,
  tripRequest,
  tripSchema,
  tripSummarySchema,
} from '../schemas/trips';

export const tripEndpoints = {
  createQuotes: {
    summary: 'A fixed fare for each vehicle type, good for five minutes',
    method: 'post',
    path: '/quotes',
    access: 'passenger',
    input: z.object({
      pickup: pointSchema,
      dropoff: pointSchema,
      scheduledFor: instantField.nullish(),
    }),
    reply: z.object({
      route: roadRouteSchema,
      quotes: z.array(quoteSchema),
      city: citySchema,
    }),
  },
  requestTrip: {
    summary: 'Request or book a quoted ride. One quote makes one trip',
    method: 'post',
    path: '/trips',
    access: 'passenger',
    input: tripRequest,
    reply: tripSchema,
  },
  listTrips: {
    summary: 'Her trips, newest first',
    method: 'get',
    path: '/trips',
    access: 'passenger',
    input: z.object({
      status: z.enum([...TRIP_STATUSES, 'live', 'ended']).optional(),
      cursor: idField.optional(),
    }),
    reply: z.array(tripSummarySchema),
    paged: true,
  },
  getTripTotals: {
    summary: 'How many trips she has completed, and the CO2 offset for them',
    method: 'get',
    path: '/me/totals',
    access: 'passenger',
    input: noInput,
    reply: z.object({ trips: z.int(), co2OffsetKg: z.number() }),
  },
  getTrip: {
    summary: 'One of her trips, with its route and the car',
    method: 'get',
    path: '/trips/:id',
    access: 'passenger',
    input: byId,
    reply: tripSchema,
  },
  cancelTrip: {
    summary: 'Cancel, unless the fee is higher than the one she accepted',
    method: 'post',
    path: '/trips/:id/cancel',
    access: 'passenger',
    input: byId.extend({
      acceptedFee: centavosField,
      reason: blankable(noteField),
    }),
    reply: tripSchema,
  },
  rateTrip: {
    summary: 'Rate a completed trip, once, within seven days',
    method: 'post',
    path: '/trips/:id/rating',
    access: 'passenger',
    input: byId.extend(ratingDetails.shape),
    reply: tripSchema,
  },
} as const satisfies EndpointTable;
