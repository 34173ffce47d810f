import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smtpMail } from '@ohtli/api/gateways/smtp';
import { MailInbox } from '../../dev/stand-ins/server/mail-inbox';

test('a mail server that cannot encrypt is used only without a password', async (t) => {
  const inbox = await MailInbox.start();
  t.after(() => inbox.close());
  const mail = { to: 'ana@example.com', subject: 'Tu recibo', text: 'Gracias' };
  const SMTP_URL = inbox.settings.SMTP_URL.replace('//', '//ohtli:secret@');

  await assert.rejects(
    smtpMail({ ...inbox.settings, SMTP_URL }).send(mail),
    /STARTTLS/
  );
  await smtpMail(inbox.settings).send(mail);
  assert.equal(inbox.sentTo(mail.to).length, 1);
});
