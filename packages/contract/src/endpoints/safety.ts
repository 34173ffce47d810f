// Her safety choices, her answers, and Emergency.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import {
  byId,
  idField,
  latLngSchema,
  noInput,
  noReply,
} from '../schemas/fields';
import { safetyChoicesSchema } from '../schemas/safety';
import { tripSchema } from '../schemas/trips';

const safetySettings = safetyChoicesSchema.extend({
  /** What she dials to reach her driver, with neither number shown. */
  relayPhone: z.string(),
});

const onHerTrip = {
  method: 'post',
  access: 'passenger',
  input: byId,
  reply: tripSchema,
} as const;

export const safetyEndpoints = {
  getSafety: {
    summary: 'Her safety choices, and the relay number',
    method: 'get',
    path: '/me/safety',
    access: 'passenger',
    input: noInput,
    reply: safetySettings,
  },
  saveSafety: {
    summary: 'Change the given safety choices',
    method: 'patch',
    path: '/me/safety',
    access: 'passenger',
    input: safetyChoicesSchema.partial(),
    reply: safetySettings,
  },
  listGuardedTrips: {
    summary: 'Her trips on which she may be asked, or has asked, for help',
    method: 'get',
    path: '/me/safety/trips',
    access: 'passenger',
    input: noInput,
    reply: z.array(byId),
  },
  answerAllWell: {
    ...onHerTrip,
    summary: "Answer a check-in or a watcher's question: all is well",
    path: '/trips/:id/all-well',
  },
  confirmSafeArrival: {
    ...onHerTrip,
    summary: 'Tell her watchers that she arrived',
    path: '/trips/:id/safe-arrival',
  },
  raiseEmergency: {
    ...onHerTrip,
    summary: 'Alert the operator, and text her contacts a link',
    path: '/trips/:id/emergency',
    /** The phone makes `alertId`, and sends it again until it gets a reply. */
    input: byId.extend({ alertId: idField }),
  },
  reportOwnPosition: {
    ...onHerTrip,
    summary: "Her phone's position. It is dropped unless an emergency is open",
    method: 'put',
    path: '/trips/:id/emergency/position',
    input: byId.extend(latLngSchema.shape),
    reply: noReply,
  },
} as const satisfies EndpointTable;
