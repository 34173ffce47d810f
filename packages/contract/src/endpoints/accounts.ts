// Signing in, the profile and emergency contacts.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import {
  accountSchema,
  codeField,
  contactDetails,
  contactSchema,
  profileChanges,
} from '../schemas/accounts';
import {
  byId,
  centavosField,
  noInput,
  noReply,
  phoneField,
} from '../schemas/fields';

const provenPhone = z.object({ phone: phoneField, code: codeField });

export const accountEndpoints = {
  requestCode: {
    summary: 'Text a sign-in code to a phone',
    method: 'post',
    path: '/sign-in/code',
    access: 'anyone',
    input: z.object({ phone: phoneField }),
    reply: noReply,
  },
  verifyCode: {
    summary: 'Exchange a code for a token, ending her other tokens',
    method: 'post',
    path: '/sign-in/verify',
    access: 'anyone',
    input: provenPhone,
    reply: z.object({ token: z.string(), user: accountSchema }),
  },
  signOut: {
    summary: 'End this token and its sockets',
    method: 'post',
    path: '/sign-out',
    access: 'passenger',
    input: noInput,
    reply: noReply,
  },
  getProfile: {
    summary: 'Her profile',
    method: 'get',
    path: '/me',
    access: 'passenger',
    input: noInput,
    reply: accountSchema,
  },
  saveProfile: {
    summary: 'Change the given fields of her profile',
    method: 'patch',
    path: '/me',
    access: 'passenger',
    input: profileChanges,
    reply: accountSchema,
  },
  deleteAccount: {
    summary: 'Cancel her bookings and erase her, unless a trip is under way',
    method: 'delete',
    path: '/me',
    access: 'passenger',
    input: noInput,
    reply: noReply,
  },
  deleteAccountByCode: {
    summary: 'Delete an account with a sign-in code in place of a token',
    method: 'post',
    path: '/account-deletion',
    access: 'anyone',
    input: provenPhone,
    reply: z.object({ owed: centavosField }),
  },
  listContacts: {
    summary: 'Her emergency contacts',
    method: 'get',
    path: '/emergency-contacts',
    access: 'passenger',
    input: noInput,
    reply: z.array(contactSchema),
  },
  addContact: {
    summary: 'Add an emergency contact, or rename the one with this phone',
    method: 'post',
    path: '/emergency-contacts',
    access: 'passenger',
    input: contactDetails,
    reply: contactSchema,
  },
  removeContact: {
    summary: 'Remove an emergency contact',
    method: 'delete',
    path: '/emergency-contacts/:id',
    access: 'passenger',
    input: byId,
    reply: noReply,
  },
} as const satisfies EndpointTable;
