// The server's settings, read from the environment and checked at start.
import { emailField, phoneField } from '@ohtli/contract';
import { z } from 'zod';
import { SetupError } from '../errors/setup-error';
import { isClabe } from '../utils/spei';

const secret = z.string().min(32, 'must have at least 32 characters');

/** What commands such as `map:import` need. */
export const storageSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be PostgreSQL's address, as postgres://user@host/database",
  }),
  MAP_DIR: z.string().default('.maps'),
});

export const serverSettings = storageSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url().transform((url) => url.replace(/\/+$/, '')),
  HASH_KEY: secret,
  PARTNER_KEY: secret,
  /** The operator on call, who is told of every safety alert. */
  OPERATOR_PHONE: phoneField,
  OPERATOR_EMAIL: emailField,
  /** Who answers for passengers' data, as the privacy notice names them. */
  OPERATOR_NAME: z.string().trim(),
  OPERATOR_ADDRESS: z.string().trim(),
  PRIVACY_EMAIL: emailField,
  /** The driver app's page in each store. */
  DRIVER_APP_IOS_URL: z.httpUrl(),
  DRIVER_APP_ANDROID_URL: z.httpUrl(),
  /** The number of the operator's phone exchange, and its password with us. */
  RELAY_PHONE: phoneField,
  EXCHANGE_KEY: secret,
  /** The account that passengers' transfers go to. */
  TRANSFER_CLABE: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .refine(isClabe, 'must be an 18-digit CLABE with the right check digit'),
  TRANSFER_BENEFICIARY: z.string().trim(),
  /** The schemes of links that lead back to the app, separated by commas. */
  APP_SCHEMES: z
    .string()
    .default('ohtli')
    .transform((list) => list.split(/\s*,\s*/)),
  METRICS_KEY: secret.optional(),
  /** Where the public pages and the console were built. */
  WEB_DIR: z.string().default('apps/web/dist'),
  CONSOLE_DIR: z.string().default('apps/admin/dist'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(300),
  PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof serverSettings>;

export type Environment = Record<string, string | undefined>;

/** Names every missing or wrong setting at once. A blank one is missing. */
export function readSettings<Values>(
  schema: z.ZodType<Values>,
  environment: Environment
): Values {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given), {
    error: ({ input }) => (input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, message }) => `${path.join('.')} ${message}`
  );
  throw new SetupError(`Check these settings: ${faults.join('; ')}.`);
}
