// What a browser sees of the imitation: the card fields, and the page where she
// approves as she would at PayPal or at her bank.
import { join } from 'node:path';
import { pesos } from '@ohtli/contract';
import express, { Router, urlencoded } from 'express';
import { z } from 'zod';
import type { Approvable, Books } from './books';
import { WALLET_EMAIL } from './replies';
import { cardNumbered } from './test-cards';

const subject = z.object({ kind: z.enum(['order', 'setup']), id: z.string() });
const answer = z.object({
  answer: z.enum(['approve', 'fail', 'cancel']).default('approve'),
  number: z.string().regex(/^\d+$/).optional(),
});

function approvalPage({ amount, funding }: Approvable): string {
  const atBank = funding?.last4;
  const asks = amount ? `Pay ${pesos(amount)} MXN to Ohtli` : 'Link to Ohtli';
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>PayPal imitation</title>
    <style>
      form { display: grid; gap: 12px; max-width: 360px; margin: 32px auto; font: 16px system-ui }
      button { min-height: 48px; font: inherit }
    </style>
    <form method="post">
      <small>An imitation of ${atBank ? 'her bank' : 'PayPal'}. No money moves.</small>
      <h1>${asks}</h1>
      <p>${atBank ? `Card ending in ${atBank}` : WALLET_EMAIL}</p>
      <button name="answer" value="approve">Approve</button>
      ${atBank ? '<button name="answer" value="fail">Fail the check</button>' : ''}
      <button name="answer" value="cancel">Cancel</button>
    </form>`;
}

export function imitationBrowserRoutes(books: Books): Router {
  return Router()
    .use(express.static(join(import.meta.dirname, 'browser')))
    .get('/approve/:kind/:id', async (request, response) => {
      const { kind, id } = subject.parse(request.params);
      response.send(approvalPage(await books.read(kind, id)));
    })
    .post('/approve/:kind/:id', urlencoded(), async (request, response) => {
      const { kind, id } = subject.parse(request.params);
      const given = answer.parse(request.body ?? {});
      const onward = await books.change(kind, id, (page) => {
        if (given.answer === 'cancel') return page.experience?.cancel_url;
        page.approved = true;
        if (given.number) page.funding = cardNumbered(given.number);
        page.funding ??= { outcome: 'approve' };
        if (page.funding.outcome === 'challenge') {
          page.liabilityShift = given.answer === 'fail' ? 'NO' : 'POSSIBLE';
        }
        return page.experience?.return_url;
      });
      if (onward) response.redirect(303, onward);
      else response.sendStatus(204);
    });
}
