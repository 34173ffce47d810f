// Share links: hers to make and revoke, and a watcher's to open.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { LIMITS } from '../rules/limits';
import { byId, idField, noReply } from '../schemas/fields';
import {
  lastStreetSchema,
  linkTokenField,
  sharedTripSchema,
  shareLinkSchema,
} from '../schemas/sharing';

// A token that was cut short on its way is unknown, like any other.
const asWatcher = {
  access: 'anyone',
  input: z.object({ token: z.string() }),
  reply: sharedTripSchema,
} as const;

export const sharingEndpoints = {
  createShareLink: {
    summary: 'Register a link to her trip. The same token gives the same link',
    method: 'post',
    path: '/trips/:id/share-links',
    access: 'passenger',
    input: byId.extend({
      token: linkTokenField,
      /** Kept on the phone for an emergency. It counts once it is opened. */
      standby: z.boolean().optional(),
    }),
    reply: z.object({ id: idField, url: z.string() }),
  },
  listShareLinks: {
    summary: "A trip's live links, oldest first",
    method: 'get',
    path: '/trips/:id/share-links',
    access: 'passenger',
    input: byId,
    reply: z.array(shareLinkSchema),
  },
  textShareLinks: {
    summary: 'Text a link to each of these contacts who has none',
    method: 'post',
    path: '/trips/:id/share-links/texts',
    access: 'passenger',
    input: byId.extend({
      contactIds: z.array(idField).min(1).max(LIMITS.emergencyContacts),
    }),
    reply: z.array(shareLinkSchema),
  },
  revokeShareLink: {
    summary: 'Revoke a link, closing the pages that are open on it',
    method: 'delete',
    path: '/share-links/:id',
    access: 'passenger',
    input: byId,
    reply: noReply,
  },
  getSharedTrip: {
    ...asWatcher,
    summary: 'What a watcher may see: 410 once expired, 404 if revoked',
    method: 'get',
    path: '/shared/:token',
  },
  getLastStreet: {
    ...asWatcher,
    summary: 'Where the car last was, to tell 911',
    method: 'get',
    path: '/shared/:token/last-street',
    reply: lastStreetSchema.nullable(),
  },
  askIfAllIsWell: {
    ...asWatcher,
    summary: 'Ask her whether all is well',
    method: 'post',
    path: '/shared/:token/question',
  },
  alertOperator: {
    ...asWatcher,
    summary: 'Tell the operator that something is wrong',
    method: 'post',
    path: '/shared/:token/alert',
  },
} as const satisfies EndpointTable;
