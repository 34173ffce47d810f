// What a dev server lets its panel and the tests reach.
import type { Context } from '@ohtli/api/services/context';
import type { Fleet } from '../stand-ins/server/fleet/fleet';
import type { MailInbox } from '../stand-ins/server/mail-inbox';
import type { PayPalImitation } from '../stand-ins/server/paypal/imitation';
import type { SmsInbox } from '../stand-ins/server/sms-inbox';

export interface DevControls {
  /** On loopback. */
  url: string;
  ctx: Context;
  sms: SmsInbox;
  mail: MailInbox;
  /** Null when the settings name a PayPal to use instead. */
  paypal: PayPalImitation | null;
  fleet: Fleet;
  /** Moves the clock, and resolves after what fell due has run. */
  advance(seconds: number): Promise<void>;
  close(): Promise<void>;
}
