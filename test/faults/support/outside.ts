// PayPal, Kannel and the mail server, each able to have a bad spell.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { WEBHOOK_PATH } from '@ohtli/api/routes/payments.routes';
import express from 'express';
import { MailInbox } from '../../../dev/stand-ins/server/mail-inbox';
import { PayPalImitation } from '../../../dev/stand-ins/server/paypal/imitation';
import { SmsInbox } from '../../../dev/stand-ins/server/sms-inbox';
import { eventually } from '../../support/assertions';
import { PATIENCE_MS } from './cluster';

const PAYPAL_TIMEOUT_MS = 2000;

async function portOf(server) {
  await once(server, 'listening');
  return server.unref().address().port;
}

/** A line to a port on loopback, which works, stalls or fails. */
async function lineTo(port: number) {
  const open = new Set();
  let state = 'works';
  const line = createServer((socket) => {
    open.add(socket);
    socket.on('error', () => {}).on('close', () => open.delete(socket));
    if (state === 'fails') socket.destroy();
    if (state === 'works')
      pipeline(socket, connect(port, '127.0.0.1'), socket, () => {});
  });
  return {
    port: await portOf(line.listen(0, '127.0.0.1')),
    set(next: 'works' | 'stalls' | 'fails') {
      state = next;
      for (const socket of open) socket.destroy();
    },
  };
}

export async function startOutside(
  databaseUrl: string,
  serverUrl: () => string
) {
  const sms = new SmsInbox();
  const mail = await MailInbox.start();
  let noticesOnTheirWay = 0;
  let closed = false;

  const desk = express()
    .get('/cgi-bin/sendsms', async ({ query: { to, text } }, response) => {
      await sms.send({ to, text });
      response.status(202).send('0: Accepted for delivery');
    })
    // PayPal delivers a webhook again until it is taken.
    .post('/', express.text({ type: '*/*' }), async (request, response) => {
      const { headers, body } = request;
      const deliver = () =>
        fetch(serverUrl() + WEBHOOK_PATH, {
          method: 'POST',
          headers,
          body,
        }).then(
          ({ ok }) => ok,
          () => false
        );
      noticesOnTheirWay += 1;
      await eventually(() => closed || deliver(), PATIENCE_MS);
      noticesOnTheirWay -= 1;
      response.end();
    });
  const deskPort = await portOf(desk.listen(0, '127.0.0.1'));
  const paypal = await PayPalImitation.start({
    databaseUrl,
    webhookUrl: `http://127.0.0.1:${deskPort}`,
  });
  const smsLine = await lineTo(deskPort);
  const mailLine = await lineTo(Number(new URL(mail.settings.SMTP_URL).port));
  let unstalling;

  function recover() {
    clearInterval(unstalling);
    paypal.faults.clear();
    smsLine.set('works');
    mailLine.set('works');
  }

  return {
    sms,
    mail,
    paypal,
    smsLine,
    mailLine,
    recover,
    isQuiet: () => noticesOnTheirWay === 0,
    settings: {
      ...paypal.settings,
      ...mail.settings,
      PAYPAL_TIMEOUT_MS: String(PAYPAL_TIMEOUT_MS),
      SMTP_URL: `smtp://127.0.0.1:${mailLine.port}`,
      KANNEL_URL: `http://127.0.0.1:${smsLine.port}`,
      KANNEL_USERNAME: 'ohtli',
      KANNEL_PASSWORD: 'unchecked',
      KANNEL_FROM: 'Ohtli',
    },
    /** Its next calls meet `faults`. A stalled one acts late, often too late. */
    upsetPayPal(faults: string[]) {
      const upset = () => {
        paypal.faults.clear();
        paypal.faults.choose = (call) => {
          const fault = faults.pop();
          return fault === 'pend' && call !== 'capture' ? undefined : fault;
        };
      };
      upset();
      unstalling = setInterval(upset, 1.5 * PAYPAL_TIMEOUT_MS);
    },
    async close() {
      closed = true;
      recover();
      await mail.close();
      await paypal.close();
    },
  };
}
