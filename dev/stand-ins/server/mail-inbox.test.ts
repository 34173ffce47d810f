import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smtpMail } from '@ohtli/api/gateways/smtp';
import { MailInbox } from './mail-inbox';

test('mail crosses SMTP with its accents, and a subject cannot add a header', async (t) => {
  const inbox = await MailInbox.start();
  t.after(() => inbox.close());

  await smtpMail(inbox.settings).send({
    to: 'ana@example.com',
    subject: 'Ángel\r\nReply-To: otra@example.com',
    text: 'Zócalo',
  });

  const [mail] = inbox.sentTo('ana@example.com');
  assert.equal(mail.subject, 'Ángel Reply-To: otra@example.com');
  assert.equal(mail.replyTo, undefined);
  assert.equal(mail.text.trim(), 'Zócalo');
});
