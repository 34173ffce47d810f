// The settings of a dev server: what the developer set, over safe defaults.
import { join } from 'node:path';
import type { Environment } from '@ohtli/api/config/settings';
import { config } from 'dotenv';

export const PROJECT_ROOT = join(import.meta.dirname, '../..');

const DEFAULTS = {
  DATABASE_URL: 'postgres://localhost/ohtli_dev',
  MAP_DIR: join(PROJECT_ROOT, '.maps'),
  PORT: '3000',
  HASH_KEY: 'a key for development, and for nothing else',
  PARTNER_KEY: 'dev-partner-key-dev-partner-key-dev',
  OPERATOR_PHONE: '+525555550100',
  OPERATOR_EMAIL: 'guardia@ohtli.example',
  OPERATOR_NAME: 'Ohtli Movilidad, S.A. de C.V.',
  OPERATOR_ADDRESS: 'Calle del Camino 1, Roma Norte, 06700, Ciudad de México',
  PRIVACY_EMAIL: 'privacidad@ohtli.example',
  DRIVER_APP_IOS_URL: 'https://ohtli.example/conduce/ios',
  DRIVER_APP_ANDROID_URL: 'https://ohtli.example/conduce/android',
  RELAY_PHONE: '+525555550199',
  EXCHANGE_KEY: 'dev-exchange-key-dev-exchange-key',
  TRANSFER_CLABE: '012180000000000015',
  TRANSFER_BENEFICIARY: 'Ohtli Movilidad',
  // The app also runs in a browser, and in Expo Go.
  APP_SCHEMES: 'ohtli,http,exp',
  WEB_DIR: join(PROJECT_ROOT, 'apps/web/dist'),
  CONSOLE_DIR: join(PROJECT_ROOT, 'apps/admin/dist'),
  LOG_LEVEL: 'warn',
};

export function devEnvironment(
  overrides: Environment = {}
): Environment & typeof DEFAULTS {
  config({ path: join(PROJECT_ROOT, '.env'), quiet: true });
  const chosen = Object.entries({ ...process.env, ...overrides }).filter(
    ([, value]) => value
  );
  const environment = { ...DEFAULTS, ...Object.fromEntries(chosen) };
  return { PUBLIC_URL: `http://localhost:${environment.PORT}`, ...environment };
}
