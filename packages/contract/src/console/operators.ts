// Who runs the service, how they sign in, and what each of them changed.
import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { saying } from '../field-messages';
import {
  emailField,
  idField,
  instantField,
  nameField,
  noInput,
} from '../schemas/fields';
import { changing, listing, reading } from './kinds';

// Keyboards differ in how they compose an accented letter.
const typedPassword = z.string().min(1).max(200).normalize('NFC');

// bcrypt would ignore the rest.
const MOST_PASSWORD_BYTES = 72;
const newPassword = typedPassword
  .min(12)
  .refine(
    (text) => new TextEncoder().encode(text).length <= MOST_PASSWORD_BYTES,
    saying('Usa una contraseña más corta', 'Use a shorter password')
  );

export const operatorDetails = z.object({ name: nameField, email: emailField });

const operatorSchema = z.object({
  id: idField,
  name: z.string(),
  email: z.string(),
});
export type Operator = z.infer<typeof operatorSchema>;

/**
 * What the audit trail keeps of a change's input and reply. It outlives
 * passengers' accounts, so there is no phone and no free text.
 */
export const AUDITED_FIELDS = [
  'name',
  'email',
  'timezone',
  'paymentKinds',
  'boundaryId',
  'trafficFactors',
  'label',
  'seats',
  'baseFare',
  'perKm',
  'perMin',
  'minFare',
  'co2PerKm',
  'active',
  'tripId',
  'userId',
  'matched',
  'amount',
  'reaches',
] as const;
export type AuditedField = (typeof AUDITED_FIELDS)[number];

const auditEntrySchema = z.object({
  id: idField,
  at: instantField,
  operatorName: z.string(),
  /** The name of the endpoint. */
  action: z.string(),
  subjectId: idField.nullable(),
  details: z.partialRecord(z.enum(AUDITED_FIELDS), z.unknown()),
  /** Of the `userId` in its details, while she has an account. */
  passengerName: z.string().nullable(),
  /** False if the server failed before it could say how the change ended. */
  confirmed: z.boolean(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const operatorEndpoints = {
  signInOperator: {
    summary: 'Exchange an e-mail and a password for a token',
    method: 'post',
    path: '/console/sign-in',
    access: 'anyone',
    input: z.object({ email: emailField, password: typedPassword }),
    reply: z.object({ token: z.string(), operator: operatorSchema }),
  },
  signOutOperator: {
    ...changing,
    summary: 'End this token',
    path: '/console/sign-out',
    input: noInput,
  },
  replacePassword: {
    ...changing,
    summary: "Change one's own password, ending one's other tokens",
    path: '/console/password',
    input: z.object({ password: typedPassword, newPassword }),
  },
  listOperators: {
    ...reading,
    summary: 'Everyone who can sign in',
    path: '/console/operators',
    reply: z.array(operatorSchema),
  },
  addOperator: {
    ...changing,
    summary: 'Let someone in, with a random password that is shown once',
    path: '/console/operators',
    input: operatorDetails,
    reply: operatorSchema.extend({ password: z.string() }),
  },
  removeOperator: {
    ...changing,
    summary: "End another operator's access",
    method: 'delete',
    path: '/console/operators/:id',
  },
  listAuditTrail: {
    ...listing,
    summary: 'Every change and who made it, newest first',
    path: '/console/audit-trail',
    reply: z.array(auditEntrySchema),
  },
} as const satisfies EndpointTable;
