// An SMTP server on loopback that keeps mail instead of delivering it.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@ohtli/api/gateways/mail';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const KEPT = 1000;

export class MailInbox {
  private readonly messages: Mail[] = [];
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => {
      buffer(stream)
        .then((bytes) => this.keep(bytes))
        .then(() => done(), done);
    },
  });

  static async start(): Promise<MailInbox> {
    const inbox = new MailInbox();
    await once(inbox.smtp.listen(0, '127.0.0.1'), 'listening');
    return inbox;
  }

  /** What points the real adapter here. */
  get settings() {
    const { port } = this.smtp.server.address() as AddressInfo;
    return {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'hola@ohtli.example',
    };
  }

  /** Newest first. */
  sentTo(address?: string): Mail[] {
    return this.messages.filter(({ to }) => !address || to === address);
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.smtp.close(() => resolve()));
  }

  private async keep(bytes: Buffer) {
    const { to, replyTo, subject, text, html } = await PostalMime.parse(bytes);
    this.messages.unshift({
      to: to?.[0]?.address ?? '',
      replyTo: replyTo?.[0]?.address,
      subject: subject ?? '',
      text: text ?? '',
      html,
    });
    this.messages.splice(KEPT);
  }
}
