// What every service is handed. None imports a vendor or reads the system clock.
import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import type { Bus } from '../database/bus';
import type { Db } from '../database/connection';
import type { JobQueue } from '../database/job-queue';
import type { Clock } from '../gateways/clock';
import type { MailGateway } from '../gateways/mail';
import type { PaymentProcessor } from '../gateways/processor';
import type { SmsGateway } from '../gateways/sms';
import type { StreetMap } from '../maps/street-map';
import type { Background } from '../utils/background';
import type { CityDirectory } from './cities/city-directory';
import type { Tracker } from './dispatch/tracker';

/** What an entry point chooses. */
export interface ServerParts {
  settings: Settings;
  log: Logger;
  clock: Clock;
  sms: SmsGateway;
  mail: MailGateway;
  /** Without one, cards and PayPal are not offered. */
  processor: PaymentProcessor | null;
}

export interface Context extends ServerParts {
  db: Db;
  bus: Bus;
  jobs: JobQueue;
  background: Background;
  map: StreetMap;
  cities: CityDirectory;
  tracker: Tracker;
}
