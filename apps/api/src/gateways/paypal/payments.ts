// What becomes of a hold: the Payments API. Each step starts by reading the
// order, so it also finds what an earlier try did before its reply was lost.
import type { PaymentProcessor, StepOutcome } from '../processor';
import { readOrder } from './orders';
import { asDecline, hasStatus, type PayPalRest } from './rest';
import { inPesos, movementShape, type Movement } from './shapes';

type Payments = Pick<
  PaymentProcessor,
  'renew' | 'capture' | 'release' | 'refund'
>;

const FAILED = ['DENIED', 'DECLINED', 'FAILED', 'CANCELLED'];
const isHolding = ({ status }: Movement) =>
  ['CREATED', 'PENDING'].includes(status);

function outcomeOf(movement?: Movement): StepOutcome {
  if (!movement || FAILED.includes(movement.status)) return 'refused';
  return movement.status === 'PENDING' ? 'pending' : 'done';
}

/** PayPal forgets an order that was never authorized. */
function asLapsed(error: unknown): { authorizations: Movement[] } {
  if (hasStatus(error, 404)) return { authorizations: [] };
  throw error;
}

export function payPalPayments(rest: PayPalRest): Payments {
  /** Nothing, if PayPal declines. */
  const act = (path: string, requestId: string, data: object) =>
    rest({ method: 'post', url: `/v2/payments/${path}`, requestId, data }).then(
      // A void may answer 204.
      (reply) => movementShape.parse(reply || { id: '', status: 'VOIDED' }),
      (error: unknown) => void asDecline(error)
    );

  return {
    async renew({ key, orderId, amount }) {
      const [first] = (await readOrder(rest, orderId)).authorizations;
      if (!first) return 'refused';
      const path = `authorizations/${first.id}/reauthorize`;
      return outcomeOf(
        await act(path, `${key}-renew`, { amount: inPesos(amount) })
      );
    },

    async capture({ key, orderId, amount }) {
      const { authorizations, captures } = await readOrder(rest, orderId);
      const newest = authorizations.findLast(
        ({ status }) => status === 'CREATED'
      );
      if (captures[0] || !newest) return outcomeOf(captures[0]);
      const capture = await act(`authorizations/${newest.id}/capture`, key, {
        amount: inPesos(amount),
        final_capture: true,
      });
      // "Already captured" is a decline too, when another server was quicker.
      return outcomeOf(capture ?? (await readOrder(rest, orderId)).captures[0]);
    },

    async release({ key, orderId }) {
      const { authorizations } = await readOrder(rest, orderId).catch(asLapsed);
      const [first] = authorizations;
      if (!first || first.status === 'DENIED') return 'refused';
      if (!authorizations.some(isHolding)) return 'done';
      // A renewal can't be voided itself: it goes with the first authorization.
      const voided = await act(`authorizations/${first.id}/void`, key, {});
      if (voided) return 'done';
      // "Previously voided" is a decline too, when our first reply was lost.
      const after = await readOrder(rest, orderId);
      return after.authorizations.some(isHolding) ? 'pending' : 'done';
    },

    async refund({ key, orderId, amount }) {
      const [capture] = (await readOrder(rest, orderId)).captures;
      if (!capture) return 'refused';
      const path = `captures/${capture.id}/refund`;
      return outcomeOf(await act(path, key, { amount: inPesos(amount) }));
    },
  };
}
