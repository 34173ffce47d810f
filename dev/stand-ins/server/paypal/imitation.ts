// An imitation of PayPal, for the real adapter and the real card page to talk
// to. It is a server of its own, so several of ours can share one.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { systemClock, type Clock } from '@ohtli/api/gateways/clock';
import express from 'express';
import { z } from 'zod';
import { imitationApiRoutes, MERCHANT, type Exchange } from './api.routes';
import { Books } from './books';
import { imitationBrowserRoutes } from './browser.routes';
import { PayPalFaults } from './faults';
import { Notices } from './notices';
import { endHolds } from './payments';
import { holdOf } from './replies';
import { CARD_OUTCOMES, cardNumbered, TEST_CARDS } from './test-cards';

interface ImitationOptions {
  /** Where it keeps its books. */
  databaseUrl: string;
  clock?: Clock;
  webhookUrl?: string;
  /** Where it listens, and the name by which a browser reaches that. */
  host?: string;
  publicHost?: string;
}

const DECISIONS = [
  {
    list: 'authorizations',
    event: 'AUTHORIZATION',
    yes: 'CREATED',
    no: 'DENIED',
  },
  { list: 'captures', event: 'CAPTURE', yes: 'COMPLETED', no: 'DECLINED' },
  { list: 'refunds', event: 'REFUND', yes: 'COMPLETED', no: 'FAILED' },
] as const;

export class PayPalImitation {
  readonly faults = new PayPalFaults();
  readonly notices: Notices;
  readonly clock: Clock;
  readonly publicUrl: string;
  /** What points a server here. */
  readonly settings;
  onExchange?: (exchange: Exchange) => void;

  static async start(options: ImitationOptions): Promise<PayPalImitation> {
    const books = await Books.open(options.databaseUrl);
    const http = createServer().listen(0, options.host ?? '127.0.0.1');
    await once(http, 'listening');
    return new PayPalImitation(http, books, options);
  }

  private constructor(
    private readonly http: Server,
    readonly books: Books,
    {
      clock = systemClock,
      webhookUrl,
      publicHost = '127.0.0.1',
    }: ImitationOptions
  ) {
    const { port } = http.address() as AddressInfo;
    this.clock = clock;
    this.notices = new Notices(webhookUrl);
    this.publicUrl = `http://${publicHost}:${port}`;
    this.settings = {
      ...MERCHANT,
      PAYPAL_API_URL: `http://127.0.0.1:${port}`,
      PAYPAL_SDK_URL: `${this.publicUrl}/sdk.js`,
    };
    const app = express()
      .use(imitationApiRoutes(this), imitationBrowserRoutes(books))
      .get('/holds', async (_request, response) => {
        response.json(await this.holds());
      })
      .post('/cards/:outcome', async (request, response) => {
        const outcome = z.enum(CARD_OUTCOMES).parse(request.params.outcome);
        const funding = cardNumbered(TEST_CARDS[outcome]);
        response.json(await books.add('token', { id: randomUUID(), funding }));
      });
    http.on('request', app);
  }

  /** Every hold that it ever placed, oldest first. */
  async holds() {
    return (await this.books.all('order')).flatMap(holdOf);
  }

  /** Decides all that is pending, and resolves once each webhook is answered. */
  async decidePending(verdict: 'yes' | 'no'): Promise<void> {
    for (const { id, ...movements } of await this.books.all('order')) {
      for (const { list, event, ...statuses } of DECISIONS) {
        const index = movements[list].findIndex(
          (it) => it.status === 'PENDING'
        );
        if (index === -1) continue;
        const decided = await this.books.change('order', id, (order) => {
          if (list === 'captures' && verdict === 'yes')
            endHolds(order, 'CAPTURED');
          const movement = order[list][index];
          if (movement?.status === 'PENDING')
            movement.status = statuses[verdict];
          return movement;
        });
        if (!decided) continue;
        await this.notices.send(
          `PAYMENT.${event}.${decided.status}`,
          id,
          decided
        );
      }
    }
  }

  async close(): Promise<void> {
    this.http.close().closeAllConnections();
    await this.books.close();
  }
}
