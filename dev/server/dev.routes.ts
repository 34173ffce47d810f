// The controls under /dev, which the side panel and the tests use.
import { checked } from '@ohtli/api/errors/refusal';
import { DAY_S, phoneField } from '@ohtli/contract';
import { json, Router } from 'express';
import { z } from 'zod';
import { DEMO_DRIVERS } from '../demo/drivers';
import { portraitSvg } from '../demo/portraits';
import { FLEET_MODES } from '../stand-ins/server/fleet/orders';
import type { DevControls } from './controls';

const inboxQuery = z.object({
  // An unescaped + in a query string arrives as a space.
  to: z
    .string()
    .overwrite((to) => to.replace(/^ /, '+'))
    .pipe(phoneField)
    .optional(),
});
const mailQuery = z.object({ to: z.string().optional() });
const jump = z.object({
  advanceS: z
    .number()
    .min(0)
    .max(366 * DAY_S),
});
const orders = z.object({
  mode: z.enum(FLEET_MODES),
  speed: z.number().positive().max(10_000).optional(),
});

export function devRoutes(dev: DevControls): Router {
  const state = () => ({
    data: { now: dev.ctx.clock.now(), ...dev.fleet.orders },
  });

  return Router()
    .use(json())
    .get('/state', (_request, response) => void response.json(state()))
    .get('/sms', (request, response) => {
      response.json({
        data: dev.sms.sentTo(checked(inboxQuery, request.query).to),
      });
    })
    .get('/mail', (request, response) => {
      response.json({
        data: dev.mail.sentTo(checked(mailQuery, request.query).to),
      });
    })
    .post('/clock', async (request, response) => {
      await dev.advance(checked(jump, request.body).advanceS);
      response.json(state());
    })
    .post('/fleet', async (request, response) => {
      await dev.fleet.command(checked(orders, request.body));
      response.json(state());
    })
    .get('/portraits/:id.svg', (request, response, next) => {
      const index = DEMO_DRIVERS.findIndex(
        ({ profile }) => profile.id === request.params.id
      );
      if (index === -1) return next();
      response.type('svg').send(portraitSvg(index));
    });
}
