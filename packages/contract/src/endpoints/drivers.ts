// The API of the separate driver app and of its back office.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { vehicleKindSchema } from '../schemas/cities';
import {
  driverDetails,
  pinField,
  positionReport,
  shiftSchema,
} from '../schemas/drivers';
import {
  blankable,
  byId,
  noInput,
  noReply,
  noteField,
} from '../schemas/fields';
import { poseSchema } from '../schemas/places';
import { driverPublicSchema } from '../schemas/trips';

export const partnerEndpoints = {
  listAllVehicleTypes: {
    summary: "Every active city's vehicle types",
    method: 'get',
    path: '/partner/vehicle-types',
    access: 'partner',
    input: noInput,
    reply: z.array(vehicleKindSchema.extend({ cityName: z.string() })),
  },
  publishDriver: {
    summary: "Publish or replace an admitted driver's profile",
    method: 'put',
    path: '/partner/drivers/:id',
    access: 'partner',
    input: driverDetails,
    reply: driverPublicSchema,
  },
  issueDriverToken: {
    summary: "Issue a driver's token, ending the one before",
    method: 'post',
    path: '/partner/drivers/:id/token',
    access: 'partner',
    input: byId,
    reply: z.object({ token: z.string() }),
  },
  withdrawDriverToken: {
    summary: "Withdraw a driver's token and take the driver offline",
    method: 'delete',
    path: '/partner/drivers/:id/token',
    access: 'partner',
    input: byId,
    reply: noReply,
  },
} as const satisfies EndpointTable;

// Each action answers with the whole shift, so the driver app keeps no state.
const action = {
  method: 'post',
  access: 'driver',
  input: byId,
  reply: shiftSchema,
} as const;

export const driverEndpoints = {
  getShift: {
    ...action,
    summary: 'The open offer and the current trip',
    method: 'get',
    path: '/driver/shift',
    input: noInput,
  },
  goOnline: {
    ...action,
    summary: 'Start receiving offers',
    path: '/driver/online',
    input: poseSchema,
  },
  goOffline: {
    ...action,
    summary: 'Stop receiving offers. A current trip goes on',
    path: '/driver/offline',
    input: noInput,
  },
  reportPosition: {
    ...action,
    summary: 'Send a position without a socket',
    path: '/driver/positions',
    input: positionReport,
    reply: noReply,
  },
  acceptOffer: {
    ...action,
    summary: 'Accept an offer',
    path: '/driver/offers/:id/accept',
  },
  declineOffer: {
    ...action,
    summary: 'Decline an offer',
    path: '/driver/offers/:id/decline',
  },
  arriveAtPickup: {
    ...action,
    summary: 'Report arriving at the pickup',
    path: '/driver/trips/:id/arrive',
  },
  startTrip: {
    ...action,
    summary: 'Start the ride, with her PIN if it needs one',
    path: '/driver/trips/:id/start',
    input: byId.extend({ pin: pinField.optional() }),
  },
  completeTrip: {
    ...action,
    summary: 'End the ride, having collected the fare if it is cash',
    path: '/driver/trips/:id/complete',
  },
  abandonTrip: {
    ...action,
    summary: 'Cancel before the ride starts',
    path: '/driver/trips/:id/cancel',
    input: byId.extend({ reason: blankable(noteField) }),
  },
} as const satisfies EndpointTable;
