// What a client may send on the live feed.
import { z } from 'zod';
import { LANGS } from '../rules/languages';
import { positionReport } from './drivers';
import { idField } from './fields';

// The token goes in the first message, since addresses end up in logs.
const hello = z.object({
  type: z.literal('hello'),
  role: z.enum(['passenger', 'driver', 'watcher']),
  token: z.string().max(200),
  language: z.enum(LANGS).optional(),
});
export type SocketRole = z.infer<typeof hello>['role'];

export const clientMessageSchema = z.discriminatedUnion('type', [
  hello,
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('subscribe'), tripId: idField }),
  z.object({ type: z.literal('unsubscribe'), tripId: idField }),
  positionReport.extend({ type: z.literal('position') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;
