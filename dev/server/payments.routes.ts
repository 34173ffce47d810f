// What a dev server adds for payments: test cards, and a look at the holds.
import { checked } from '@ohtli/api/errors/refusal';
import { admit } from '@ohtli/api/middleware/guards';
import type { Context } from '@ohtli/api/services/context';
import { describeMethod } from '@ohtli/api/services/payments/methods';
import axios from 'axios';
import { json, Router } from 'express';
import onHeaders from 'on-headers';
import { z } from 'zod';
import {
  CARD_OUTCOMES,
  type Funding,
} from '../stand-ins/server/paypal/test-cards';

const cardOrder = z.object({ outcome: z.enum(CARD_OUTCOMES) });
const holds = z.array(
  z.object({ amount: z.int(), captured: z.int(), state: z.string() })
);

export function devPaymentRoutes(ctx: Context, imitationUrl?: string): Router {
  const imitation = axios.create({ baseURL: imitationUrl, proxy: false });

  return Router()
    .post('/dev/cards', json(), async (request, response) => {
      const rider = await admit(ctx, 'passenger', request);
      const { outcome } = checked(cardOrder, request.body);
      const { data } = await imitation.post<{ id: string; funding: Funding }>(
        `/cards/${outcome}`
      );
      const method = await ctx.db.paymentMethods.create({
        userId: rider.id,
        kind: 'card',
        label: 'Visa',
        last4: data.funding.last4,
        processorToken: data.id,
        createdAt: ctx.clock.now(),
      });
      response.json({ data: describeMethod(method) });
    })
    .get('/dev/holds', async (_request, response) => {
      response.json({
        data: holds.parse((await imitation.get('/holds')).data),
      });
    })
    .use('/pay', (_request, response, next) => {
      // The app in a browser opens these pages in a window, and must not be cut
      // off from it. A phone's in-app browser has no opener.
      onHeaders(response, () =>
        response.removeHeader('Cross-Origin-Opener-Policy')
      );
      next();
    });
}
