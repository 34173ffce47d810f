// How drivers are doing, and keeping one from dispatch.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { byId, idField } from '../schemas/fields';
import { driverPublicSchema } from '../schemas/trips';
import { changing, listing, pageInput, reading, searchField } from './kinds';
import { listedTripSchema } from './trips';

export const DUTIES = ['free', 'busy', 'offline', 'suspended'] as const;

const listedDriverSchema = driverPublicSchema.extend({
  phone: z.string(),
  cityName: z.string(),
  vehicleLabel: z.string(),
  duty: z.enum(DUTIES),
  /** How many of the latest 500 ratings gave one star, two, and so on. */
  stars: z.array(z.int()),
});
export type ListedDriver = z.infer<typeof listedDriverSchema>;

export const fleetEndpoints = {
  findDrivers: {
    ...listing,
    summary: 'Drivers by name, plate or phone',
    path: '/console/drivers',
    input: pageInput.extend({
      q: searchField,
      duty: z.enum(DUTIES).optional(),
    }),
    reply: z.array(listedDriverSchema),
  },
  inspectDriver: {
    ...reading,
    summary: 'One driver',
    path: '/console/drivers/:id',
    input: byId,
    reply: listedDriverSchema,
  },
  listDriverRatings: {
    ...listing,
    summary: "A driver's rated trips, newest first",
    path: '/console/drivers/:id/ratings',
    input: pageInput.extend({ id: idField }),
    reply: z.array(listedTripSchema),
  },
  suspendDriver: {
    ...changing,
    summary: 'Offer a driver no more trips. A current trip goes on',
    path: '/console/drivers/:id/suspend',
  },
  reinstateDriver: {
    ...changing,
    summary: 'Offer a suspended driver trips again',
    path: '/console/drivers/:id/reinstate',
  },
} as const satisfies EndpointTable;
