// npm start: the server, handed the real gateways and the system's clock.
import { config } from 'dotenv';
import { createOhtli } from './app';
import { readProductionSettings } from './config/production';
import { exitWith } from './errors/setup-error';
import { systemClock } from './gateways/clock';
import { kannelGateway } from './gateways/kannel';
import { payPalProcessor } from './gateways/paypal/processor';
import { smtpMail } from './gateways/smtp';
import { createLog } from './utils/log';

async function main() {
  config({ quiet: true });
  const settings = readProductionSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const server = await createOhtli({
    settings,
    log,
    clock: systemClock,
    sms: kannelGateway(settings),
    mail: smtpMail(settings),
    processor: payPalProcessor(process.env),
  });
  await server.listen();
  log.info(`Listening on ${settings.HOST}:${settings.PORT}`);

  // The listeners stay, because npm passes on a Ctrl-C that we also got.
  await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  log.info('Finishing the requests and jobs under way');
  await server.close();
  log.info('Stopped');
}

main().catch(exitWith);
