// What the server needs of an SMS gateway.

export interface TextMessage {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsGateway {
  /** Resolves once the gateway has taken the message. Urgent ones go first. */
  send(message: TextMessage, options?: { urgent?: boolean }): Promise<void>;
}
