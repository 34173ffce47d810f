// What passengers and companies write to the operator, and who the operator is.
import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import {
  emailField,
  idField,
  instantField,
  nameField,
  textField,
} from './fields';

export const TICKET_TOPICS = [
  'trip',
  'payment',
  'lost_item',
  'safety',
  'account',
  'other',
] as const;
export type TicketTopic = (typeof TICKET_TOPICS)[number];

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const supportMessageField = textField(LIMITS.supportMessageLength).min(
  1
);

export const ticketDetails = z.object({
  topic: z.enum(TICKET_TOPICS),
  message: supportMessageField,
  tripId: idField.nullish(),
});

export const replyDetails = z.object({ message: supportMessageField });

export const ticketSchema = z.object({
  id: idField,
  /** Short enough to say aloud. */
  number: z.int(),
  userId: idField,
  tripId: idField.nullable(),
  topic: z.enum(TICKET_TOPICS),
  message: z.string(),
  /** Open while the last word is hers. */
  status: z.enum(TICKET_STATUSES),
  createdAt: instantField,
  updatedAt: instantField,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketReplySchema = z.object({
  id: idField,
  author: z.enum(['passenger', 'operator']),
  message: z.string(),
  createdAt: instantField,
});
export type TicketReply = z.infer<typeof ticketReplySchema>;

export const ticketThreadSchema = ticketSchema.extend({
  /** Oldest first. */
  replies: z.array(ticketReplySchema),
});
export type TicketThread = z.infer<typeof ticketThreadSchema>;

export const leadDetails = z.object({
  companyName: nameField,
  contactName: nameField,
  contactEmail: emailField,
  fleetSize: z.int().min(1).max(1_000_000),
});

export const leadSchema = leadDetails.extend({
  id: idField,
  createdAt: instantField,
});
export type Lead = z.infer<typeof leadSchema>;

export const operatorFactsSchema = z.object({
  name: z.string(),
  address: z.string(),
  privacyEmail: z.string(),
  /** The driver app's page in each store. */
  driverApp: z.object({ ios: z.string(), android: z.string() }),
});
export type OperatorFacts = z.infer<typeof operatorFactsSchema>;
