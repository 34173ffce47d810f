// Sends mail through the SMTP server named in the settings.
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { MailGateway } from './mail';

export const smtpSettings = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be the mail server's address, as smtps://user:password@host",
  }),
  MAIL_FROM: z.email(),
});

const PATIENCE_MS = 10_000;

export function smtpMail(settings: z.infer<typeof smtpSettings>): MailGateway {
  const transport = createTransport(
    {
      url: settings.SMTP_URL,
      // Otherwise a server that offers no STARTTLS is sent the password in clear.
      requireTLS: new URL(settings.SMTP_URL).password !== '',
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    },
    { from: { name: 'Ohtli', address: settings.MAIL_FROM } }
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
