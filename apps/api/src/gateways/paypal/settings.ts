// PayPal's settings: all of the account's, or none.
import { z } from 'zod';
import { readSettings, type Environment } from '../../config/settings';

const account = z.object({
  PAYPAL_CLIENT_ID: z.string(),
  PAYPAL_CLIENT_SECRET: z.string(),
  PAYPAL_WEBHOOK_ID: z.string(),
});

export const payPalSettings = account.extend({
  PAYPAL_API_URL: z.url().default('https://api-m.paypal.com'),
  PAYPAL_SDK_URL: z.url().default('https://www.paypal.com/sdk/js'),
  /** For one call, retries included. A job makes up to three in its minute. */
  PAYPAL_TIMEOUT_MS: z.coerce.number().int().min(1).max(15_000).default(10_000),
});
export type PayPalSettings = z.infer<typeof payPalSettings>;

export const namesPayPal = (environment: Environment): boolean =>
  Object.keys(account.shape).some((name) => environment[name]);

export const readPayPalSettings = (environment: Environment) =>
  namesPayPal(environment) ? readSettings(payPalSettings, environment) : null;
