// Keeps text messages instead of sending them.
import type { SmsGateway, TextMessage } from '@ohtli/api/gateways/sms';

const KEPT = 5000;

export class SmsInbox implements SmsGateway {
  private readonly messages: TextMessage[] = [];

  constructor(private readonly onMessage?: (message: TextMessage) => void) {}

  send(message: TextMessage): Promise<void> {
    this.messages.unshift(message);
    this.messages.splice(KEPT);
    this.onMessage?.(message);
    return Promise.resolve();
  }

  /** Newest first. */
  sentTo(phone?: string | null): TextMessage[] {
    return this.messages.filter(({ to }) => !phone || to === phone);
  }
}
