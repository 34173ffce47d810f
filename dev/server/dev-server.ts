// The real server, handed stand-ins for everything outside it.
import { createOhtli } from '@ohtli/api/app';
import {
  readSettings,
  serverSettings,
  type Environment,
} from '@ohtli/api/config/settings';
import { payPalProcessor } from '@ohtli/api/gateways/paypal/processor';
import { smtpMail } from '@ohtli/api/gateways/smtp';
import { WEBHOOK_PATH } from '@ohtli/api/routes/payments.routes';
import { createLog } from '@ohtli/api/utils/log';
import express, { Router } from 'express';
import { seedDemo } from '../demo/seed';
import { Fleet } from '../stand-ins/server/fleet/fleet';
import type { FleetOrders } from '../stand-ins/server/fleet/orders';
import { MailInbox } from '../stand-ins/server/mail-inbox';
import { MovableClock } from '../stand-ins/server/movable-clock';
import { PayPalImitation } from '../stand-ins/server/paypal/imitation';
import { SmsInbox } from '../stand-ins/server/sms-inbox';
import type { DevControls } from './controls';
import { advanceClock, restoreClock } from './dev-clock';
import { devRoutes } from './dev.routes';
import { devPaymentRoutes } from './payments.routes';
import { unbuiltPageRoutes } from './unbuilt-pages.routes';

interface DevOptions {
  sms?: SmsInbox;
  fleetMode?: FleetOrders['mode'];
  /** An export of the browser app, to serve at the root. */
  appDir?: string;
}

/** The database has been prepared. */
export async function startDevServer(
  environment: Environment,
  { sms = new SmsInbox(), fleetMode = 'off', appDir }: DevOptions = {}
): Promise<DevControls> {
  const settings = readSettings(serverSettings, environment);
  const clock = new MovableClock();
  const url = `http://127.0.0.1:${settings.PORT}`;
  const mail = await MailInbox.start();
  const paypal = environment.PAYPAL_API_URL
    ? null
    : await PayPalImitation.start({
        databaseUrl: settings.DATABASE_URL,
        webhookUrl: url + WEBHOOK_PATH,
        host: settings.HOST,
        publicHost: new URL(settings.PUBLIC_URL).hostname,
        clock,
      });
  const paypalSettings = { ...environment, ...paypal?.settings };
  const server = await createOhtli({
    settings,
    log: createLog(settings.LOG_LEVEL),
    clock,
    sms,
    mail: smtpMail(mail.settings),
    processor: payPalProcessor(paypalSettings),
  });
  const { ctx } = server;
  await restoreClock(ctx.db, clock);
  await seedDemo(ctx);

  const fleet = new Fleet(ctx, url);
  const dev: DevControls = {
    url,
    ctx,
    sms,
    mail,
    paypal,
    fleet,
    advance: (seconds) => advanceClock(server, { clock, fleet }, seconds),
    async close() {
      await fleet.stop();
      await server.close();
      await mail.close();
      await paypal?.close();
    },
  };

  // Until its fleet is out, this server can't take a ride.
  let ready = false;
  const front = Router()
    .get('/health', (_request, response, next) =>
      ready ? next() : void response.sendStatus(503)
    )
    .use(devPaymentRoutes(ctx, paypalSettings.PAYPAL_API_URL))
    .use(unbuiltPageRoutes(ctx))
    .use('/dev', devRoutes(dev));
  if (appDir) front.use(express.static(appDir));
  await server.listen(front);
  await fleet.command({ mode: fleetMode });
  ready = true;
  return dev;
}
