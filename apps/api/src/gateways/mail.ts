// What the server needs of a mail server.

export interface Mail {
  /** One address. */
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html?: string;
}

export interface MailGateway {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>;
}
