// What is happening in a city.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { byId, idField, latLngSchema } from '../schemas/fields';
import { poseSchema } from '../schemas/places';
import { reading } from './kinds';
import { listedTripSchema } from './trips';

const streetsSchema = z.object({
  /** The hundred that have been live the longest. */
  trips: z.array(listedTripSchema),
  liveCount: z.int(),
  cars: z.array(poseSchema.extend({ driverId: idField, busy: z.boolean() })),
  /** Two opposite corners of the city. */
  corners: z.array(latLngSchema),
});
export type Streets = z.infer<typeof streetsSchema>;

const dayFiguresSchema = z.object({
  day: z.iso.date(),
  /** Trips by the local hour in which they ended. */
  hours: z.array(
    z.object({ completed: z.int(), cancelled: z.int(), no_driver: z.int() })
  ),
  /** From her request to the car's arrival, leaving bookings out. */
  medianWaitS: z.number().nullable(),
  /** Fares and cancellation fees, before refunds. */
  income: z.int(),
  co2OffsetKg: z.number(),
});
export type DayFigures = z.infer<typeof dayFiguresSchema>;

export const nowEndpoints = {
  watchStreets: {
    ...reading,
    summary: "A city's live trips and cars",
    path: '/console/cities/:id/now',
    input: byId,
    reply: streetsSchema,
  },
  getDayFigures: {
    ...reading,
    summary: "A city's totals for a local day, today unless given",
    path: '/console/cities/:id/figures',
    input: byId.extend({ day: z.iso.date().startsWith('20').optional() }),
    reply: dayFiguresSchema,
  },
} as const satisfies EndpointTable;
