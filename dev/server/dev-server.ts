// The real server, handed stand-ins for everything outside it.
import { createOhtli } from '@ohtli/api/app';
import {
  readSettings,
  serverSettings,
  type Environment,
} from '@ohtli/api/config/settings';
import { smtpMail } from '@ohtli/api/gateways/smtp';
import { createLog } from '@ohtli/api/utils/log';
import { Router } from 'express';
import { seedDemo } from '../demo/seed';
import { Fleet } from '../stand-ins/server/fleet/fleet';
import type { FleetOrders } from '../stand-ins/server/fleet/orders';
import { MailInbox } from '../stand-ins/server/mail-inbox';
import { MovableClock } from '../stand-ins/server/movable-clock';
import { SmsInbox } from '../stand-ins/server/sms-inbox';
import type { DevControls } from './controls';
import { advanceClock, restoreClock } from './dev-clock';
import { devRoutes } from './dev.routes';

interface DevOptions {
  sms?: SmsInbox;
  fleetMode?: FleetOrders['mode'];
}

/** The database has been prepared. */
export async function startDevServer(
  environment: Environment,
  { sms = new SmsInbox(), fleetMode = 'off' }: DevOptions = {}
): Promise<DevControls> {
  const settings = readSettings(serverSettings, environment);
  const clock = new MovableClock();
  const mail = await MailInbox.start();
  const server = await createOhtli({
    settings,
    log: createLog(settings.LOG_LEVEL),
    clock,
    sms,
    mail: smtpMail(mail.settings),
  });
  const { ctx } = server;
  await restoreClock(ctx.db, clock);
  await seedDemo(ctx);

  const url = `http://127.0.0.1:${settings.PORT}`;
  const fleet = new Fleet(ctx, url);
  const dev: DevControls = {
    url,
    ctx,
    sms,
    mail,
    fleet,
    advance: (seconds) => advanceClock(server, clock, seconds),
    async close() {
      await fleet.stop();
      await server.close();
      await mail.close();
    },
  };

  // Until its fleet is out, this server can't take a ride.
  let ready = false;
  const front = Router()
    .get('/health', (_request, response, next) =>
      ready ? next() : void response.sendStatus(503)
    )
    .use('/dev', devRoutes(dev));
  await server.listen(front);
  await fleet.command({ mode: fleetMode });
  ready = true;
  return dev;
}
