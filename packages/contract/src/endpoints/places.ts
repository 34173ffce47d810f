// Finding a place, and what the service offers there.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { LIMITS } from '../rules/limits';
import { citySchema, vehicleKindSchema } from '../schemas/cities';
import {
  blankable,
  byId,
  latLngQuery,
  nameField,
  noInput,
  noReply,
  pointSchema,
  textField,
} from '../schemas/fields';
import {
  nearbyCarSchema,
  placeSchema,
  savedPlaceSchema,
} from '../schemas/places';

export const placeEndpoints = {
  searchPlaces: {
    summary: 'Places that match a text, best first',
    method: 'get',
    path: '/places',
    access: 'passenger',
    input: latLngQuery.partial().extend({ q: textField(LIMITS.searchLength) }),
    reply: z.array(placeSchema),
  },
  getPlaceAt: {
    summary: 'A name for a point that a driver can use',
    method: 'get',
    path: '/places/at',
    access: 'passenger',
    input: latLngQuery,
    reply: placeSchema,
  },
  listRecentPlaces: {
    summary: 'Where her latest trips went',
    method: 'get',
    path: '/places/recent',
    access: 'passenger',
    input: noInput,
    reply: z.array(pointSchema),
  },
  listSavedPlaces: {
    summary: 'Her home, her work, and the places that she named',
    method: 'get',
    path: '/saved-places',
    access: 'passenger',
    input: noInput,
    reply: z.array(savedPlaceSchema),
  },
  savePlace: {
    summary: 'Save a place, or move the one of this kind and name',
    method: 'post',
    path: '/saved-places',
    access: 'passenger',
    input: savedPlaceSchema
      .omit({ id: true })
      .extend({ name: blankable(nameField) }),
    reply: savedPlaceSchema,
  },
  removeSavedPlace: {
    summary: 'Remove a saved place',
    method: 'delete',
    path: '/saved-places/:id',
    access: 'passenger',
    input: byId,
    reply: noReply,
  },
  getCityAt: {
    summary: 'The active city at a point, or null outside all of them',
    method: 'get',
    path: '/cities/at',
    access: 'passenger',
    input: latLngQuery,
    reply: citySchema.nullable(),
  },
  listVehicleTypes: {
    summary: 'The active vehicle types at a point, with tariffs',
    method: 'get',
    path: '/vehicle-types',
    access: 'passenger',
    input: latLngQuery,
    reply: z.array(vehicleKindSchema),
  },
  listNearbyCars: {
    summary: 'Free cars around a point',
    method: 'get',
    path: '/nearby-cars',
    access: 'passenger',
    input: latLngQuery,
    reply: z.array(nearbyCarSchema),
  },
} as const satisfies EndpointTable;
