// One server of the cluster: the real gateways, and a clock that the test moves.
import { createOhtli } from '@ohtli/api/app';
import { readProductionSettings } from '@ohtli/api/config/production';
import { kannelGateway } from '@ohtli/api/gateways/kannel';
import { payPalProcessor } from '@ohtli/api/gateways/paypal/processor';
import { smtpMail } from '@ohtli/api/gateways/smtp';
import { createLog } from '@ohtli/api/utils/log';
import { MovableClock } from '../../../dev/stand-ins/server/movable-clock';

const clock = new MovableClock(Number(process.env.CLOCK_AHEAD_S));
process
  .on('message', (aheadS: number) => {
    clock.aheadS = aheadS;
    process.send('moved');
  })
  .on('disconnect', () => process.exit());

const settings = readProductionSettings(process.env);
const server = await createOhtli({
  settings,
  clock,
  log: createLog('error', process.stdout),
  sms: kannelGateway(settings),
  mail: smtpMail(settings),
  processor: payPalProcessor(process.env),
});
await server.listen();
process.send('listening');
