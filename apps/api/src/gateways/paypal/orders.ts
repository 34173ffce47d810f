// Placing holds: the Orders API.
import type { Authorization, PaymentProcessor } from '../processor';
import { asDecline, hasStatus, type PayPalRest } from './rest';
import {
  approvalLink,
  createdShape,
  experienceOf,
  inPesos,
  orderShape,
  type PayPalOrder,
} from './shapes';

type Orders = Pick<
  PaymentProcessor,
  'openOrder' | 'authorizeSaved' | 'authorizeApproved'
>;

const ORDERS = '/v2/checkout/orders';

const CARD_ON_FILE = {
  payment_initiator: 'CUSTOMER',
  payment_type: 'UNSCHEDULED',
  usage: 'SUBSEQUENT',
};

export const readOrder = async (rest: PayPalRest, id: string) =>
  orderShape.parse(await rest({ method: 'get', url: `${ORDERS}/${id}` }));

function authorizationOf(order: PayPalOrder): Authorization {
  const [first] = order.authorizations;
  if (!first) return { status: 'unapproved', url: order.approvalUrl };
  if (first.status === 'CREATED') return { status: 'held' };
  return { status: first.status === 'PENDING' ? 'pending' : 'declined' };
}

export function payPalOrders(rest: PayPalRest): Orders {
  async function authorize(
    requestId: string,
    orderId: string,
    data: object
  ): Promise<Authorization> {
    const url = `${ORDERS}/${orderId}/authorize`;
    try {
      const order = await rest({ method: 'post', url, requestId, data });
      return authorizationOf(orderShape.parse(order));
    } catch (error) {
      // She may have withdrawn the saved method at PayPal.
      if (hasStatus(error, 404)) return { status: 'declined' };
      const { issue, links } = asDecline(error);
      if (issue === 'ORDER_ALREADY_AUTHORIZED') {
        return authorizationOf(await readOrder(rest, orderId));
      }
      return ['PAYER_ACTION_REQUIRED', 'ORDER_NOT_APPROVED'].includes(issue)
        ? { status: 'unapproved', url: approvalLink(links) }
        : { status: 'declined' };
    }
  }

  return {
    async openOrder(key, amount, payer) {
      const wallet = {
        experience_context: { ...experienceOf(payer), user_action: 'PAY_NOW' },
      };
      const order = await rest({
        method: 'post',
        url: ORDERS,
        requestId: `${key}-order`,
        data: {
          intent: 'AUTHORIZE',
          purchase_units: [{ custom_id: key, amount: inPesos(amount) }],
          ...(payer.kind === 'paypal' &&
            !payer.token && { payment_source: { paypal: wallet } }),
        },
      });
      return createdShape.parse(order).id;
    },

    authorizeSaved(key, orderId, payer) {
      const source = {
        vault_id: payer.token,
        experience_context: experienceOf(payer),
        ...(payer.kind === 'card' && { stored_credential: CARD_ON_FILE }),
      };
      return authorize(`${key}-saved`, orderId, {
        payment_source: { [payer.kind]: source },
      });
    },

    async authorizeApproved(key, orderId) {
      const order = await readOrder(rest, orderId);
      const { status, bankCheck, authorizations } = order;
      const answered = status === 'APPROVED' || bankCheck;
      if (authorizations.length > 0 || !answered) return authorizationOf(order);
      if (bankCheck === 'failed') return { status: 'declined' };
      return authorize(`${key}-approved`, orderId, {});
    },
  };
}
