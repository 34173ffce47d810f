// The imitation's Payment Method Tokens API.
import { z } from 'zod';
import { idFor, sourceShape, type Asked, type Operation } from './operation';
import { Rejection } from './rejection';
import { approvalLinks, sourceReply } from './replies';

const newSetup = z.object({
  payment_source: z.object({ paypal: sourceShape.optional() }),
});

const newToken = z.object({
  payment_source: z.object({
    token: z.object({ id: z.string(), type: z.literal('SETUP_TOKEN') }),
  }),
});

/** Refusing here is what PayPal does to a merchant who may not save methods. */
function checkMerchant({ fault }: Asked): void {
  if (fault !== 'refuse') return;
  throw new Rejection(403, 'NOT_ENABLED_TO_VAULT_PAYMENT_SOURCE');
}

export const VAULT_OPERATIONS: Operation[] = [
  {
    call: 'beginSaving',
    method: 'post',
    path: '/v3/vault/setup-tokens',
    status: 201,
    async run(asked) {
      checkMerchant(asked);
      const { paypal } = newSetup.parse(asked.body).payment_source;
      const { id } = await asked.books.add('setup', {
        id: idFor(asked.requestId),
        experience: paypal?.experience_context,
      });
      return {
        id,
        status: paypal ? 'PAYER_ACTION_REQUIRED' : 'CREATED',
        links: approvalLinks(asked.publicUrl, 'approve', `setup/${id}`),
      };
    },
  },
  {
    call: 'finishSaving',
    method: 'post',
    path: '/v3/vault/payment-tokens',
    status: 201,
    async run(asked) {
      checkMerchant(asked);
      const { token } = newToken.parse(asked.body).payment_source;
      const { funding } = await asked.books.read('setup', token.id);
      if (!funding) throw new Rejection(422, 'SETUP_TOKEN_NOT_APPROVED');
      const id = idFor(asked.requestId);
      await asked.books.add('token', { id, funding });
      return { id, payment_source: sourceReply(funding) };
    },
  },
  {
    call: 'forget',
    method: 'delete',
    path: '/v3/vault/payment-tokens/:id',
    status: 204,
    run: ({ id, books }) => books.remove(id),
  },
];
