// Signing in, the profile and emergency contacts.
import type { accountEndpoints } from '@ohtli/contract';
import { textCode } from '../services/accounts/codes';
import {
  contactsOf,
  forgetContact,
  saveContact,
} from '../services/accounts/contacts';
import {
  eraseAccount,
  eraseAccountByCode,
} from '../services/accounts/deletion';
import { changeProfile } from '../services/accounts/profile';
import { endSession, startSession } from '../services/accounts/sessions';
import type { Controller } from './handler';

export const accountsController: Controller<typeof accountEndpoints> = {
  requestCode: (ctx, { input, language }) =>
    textCode(ctx, input.phone, language),
  verifyCode: (ctx, { input, language }) => startSession(ctx, input, language),
  signOut: (ctx, { caller }) => endSession(ctx, caller.id),
  getProfile: (_ctx, { caller }) => caller,
  saveProfile: (ctx, { caller, input }) => changeProfile(ctx, caller, input),
  deleteAccount: (ctx, { caller }) => eraseAccount(ctx, caller.id),
  deleteAccountByCode: (ctx, { input }) => eraseAccountByCode(ctx, input),
  listContacts: (ctx, { caller }) => contactsOf(ctx, caller.id),
  addContact: (ctx, { caller, input }) => saveContact(ctx, caller.id, input),
  removeContact: (ctx, { caller, input }) =>
    forgetContact(ctx, caller.id, input.id),
};
