// PayPal as the processor of cards and of PayPal accounts. Its own SDK is not
// used: that has no setting for its address, and one failed sign-in breaks it.
import { z } from 'zod';
import type { Environment } from '../../config/settings';
import type { PaymentProcessor } from '../processor';
import { payPalOrders } from './orders';
import { payPalPayments } from './payments';
import { payPalRest, type PayPalRest } from './rest';
import { readPayPalSettings } from './settings';
import { noticeShape } from './shapes';
import { payPalVault } from './vault';

// Where PayPal's script loads the rest of the card form from.
const FORM_ORIGINS = [
  'https://*.paypal.com',
  'https://*.paypalobjects.com',
  'https://*.venmo.com',
];

const SIGNED_WITH = [
  'auth_algo',
  'cert_url',
  'transmission_id',
  'transmission_sig',
  'transmission_time',
];

const verified = z.object({ verification_status: z.literal('SUCCESS') });

function parsed(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

const noticeVerifier =
  (rest: PayPalRest, webhookId: string): PaymentProcessor['verifyNotice'] =>
  async (headers, body) => {
    const signature = SIGNED_WITH.map(
      (name) => [name, headers[`paypal-${name.replace('_', '-')}`]] as const
    );
    const event = parsed(body);
    if (!event || signature.some(([, value]) => !value)) return null;
    const proof = { ...Object.fromEntries(signature), webhook_id: webhookId };
    const verdict = await rest({
      method: 'post',
      url: '/v1/notifications/verify-webhook-signature',
      // The signature covers the event's bytes, so they go back as they came.
      data: `${JSON.stringify(proof).slice(0, -1)},"webhook_event":${body}}`,
    });
    if (!verified.safeParse(verdict).success) return null;
    const notice = noticeShape.safeParse(event).data;
    return {
      orderId: notice?.resource.supplementary_data.related_ids.order_id,
    };
  };

/** Null when the environment names no PayPal account. */
export function payPalProcessor(
  environment: Environment
): PaymentProcessor | null {
  const settings = readPayPalSettings(environment);
  if (!settings) return null;
  const rest = payPalRest(settings);
  const sdkUrl = settings.PAYPAL_SDK_URL;
  return {
    cardForm: {
      clientId: settings.PAYPAL_CLIENT_ID,
      sdkUrl,
      origins: [new URL(sdkUrl).origin, ...FORM_ORIGINS],
    },
    ...payPalVault(rest),
    ...payPalOrders(rest),
    ...payPalPayments(rest),
    verifyNotice: noticeVerifier(rest, settings.PAYPAL_WEBHOOK_ID),
  };
}
