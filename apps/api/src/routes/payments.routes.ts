// What payments need outside the API: the card page, the way back to the app,
// and the processor's webhook.
import { LIMITS } from '@ohtli/contract';
import { Router, text } from 'express';
import { z } from 'zod';
import { checked } from '../errors/refusal';
import { cardPage } from '../middleware/card-page';
import { throttle } from '../middleware/throttle';
import type { Context } from '../services/context';
import {
  appLink,
  CARD_PAGE_PATH,
  RETURN_PATH,
} from '../services/payments/browser-links';
import { heedNotice } from '../services/payments/hold-reviews';

export const WEBHOOK_PATH = '/pay/webhook';

const wayBack = z.object({
  to: z.url(),
  outcome: z.enum(['done', 'cancelled']),
});

export function paymentRoutes(ctx: Context): Router {
  const { processor, settings } = ctx;
  if (!processor) return Router();

  return Router()
    .get(CARD_PAGE_PATH, cardPage(settings.WEB_DIR, processor.cardForm.origins))
    .get(RETURN_PATH, (request, response) => {
      const { to, outcome } = checked(wayBack, request.query);
      const link = appLink(ctx, to);
      link.searchParams.set('outcome', outcome);
      response.redirect(link.href);
    })
    .post(
      WEBHOOK_PATH,
      throttle(settings.REQUESTS_PER_MINUTE),
      text({ type: 'application/json', limit: LIMITS.bodyBytes }),
      async (request, response) => {
        await heedNotice(ctx, request.headers, String(request.body));
        response.json({ data: null });
      }
    );
}
