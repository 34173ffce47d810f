// A passenger and the people she trusts.
import { z } from 'zod';
import { saying } from '../field-messages';
import { LANGS } from '../rules/languages';
import {
  blankable,
  emailField,
  idField,
  instantField,
  nameField,
  phoneField,
} from './fields';

export const MUSIC_CHOICES = [
  'silence',
  'pop',
  'rock',
  'regional',
  'reggaeton',
  'salsa',
  'cumbia',
  'electronic',
  'jazz',
  'classical',
] as const;
export const musicField = z.enum(MUSIC_CHOICES);
export type Music = z.infer<typeof musicField>;

export const codeField = z
  .string()
  .max(20)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine(
    (code) => /^\d{6}$/.test(code),
    saying('Escribe los 6 dígitos', 'Enter all 6 digits')
  );

export const accountSchema = z.object({
  id: idField,
  phone: z.string(),
  /** Empty until she has set up her profile. */
  name: z.string(),
  email: z.string().nullable(),
  defaultPaymentMethodId: idField.nullable(),
  musicPreference: musicField.nullable(),
  language: z.enum(LANGS),
  companyAccountId: idField.nullable(),
  createdAt: instantField,
});
export type Account = z.infer<typeof accountSchema>;

export const profileChanges = z.object({
  name: nameField.optional(),
  email: blankable(emailField),
  musicPreference: musicField.nullish(),
  language: z.enum(LANGS).optional(),
});

export const contactDetails = z.object({ name: nameField, phone: phoneField });

export const contactSchema = z.object({
  id: idField,
  name: z.string(),
  phone: z.string(),
});
export type Contact = z.infer<typeof contactSchema>;
