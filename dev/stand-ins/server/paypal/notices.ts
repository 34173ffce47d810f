// The imitation's webhooks, and its word on whether it sent one.
import { randomUUID } from 'node:crypto';
import type { Booked } from './books';
import { movementReply } from './replies';

export class Notices {
  /** The body of each notice on its way, by its signature. */
  private readonly signed = new Map<string, string>();

  /** With no `url`, none is sent. */
  constructor(public url?: string) {}

  /** Resolves once it is answered. One that can't be delivered is dropped. */
  async send(type: string, orderId: string, movement: Booked): Promise<void> {
    if (!this.url) return;
    const resource = {
      ...movementReply(movement),
      supplementary_data: { related_ids: { order_id: orderId } },
    };
    const event = { id: `WH-${randomUUID()}`, event_type: type, resource };
    // Spaced out, so that only the very bytes that were sent are recognised.
    const body = JSON.stringify(event, null, 1);
    const signature = `signed${randomUUID()}`;
    this.signed.set(signature, body);
    await fetch(this.url, {
      method: 'POST',
      body,
      headers: {
        'Content-Type': 'application/json',
        'PayPal-Auth-Algo': 'SHA256withRSA',
        'PayPal-Cert-Url': 'https://paypal.example/cert',
        'PayPal-Transmission-Id': `T${randomUUID()}`,
        'PayPal-Transmission-Sig': signature,
        'PayPal-Transmission-Time': movement.at,
      },
    })
      .then((reply) => reply.arrayBuffer())
      .catch(() => {});
    this.signed.delete(signature);
  }

  wasSent(signature: string, request: string): boolean {
    const body = this.signed.get(signature);
    return body !== undefined && request.includes(body);
  }
}
