// Saving cards and PayPal accounts: the Payment Method Tokens API.
import type { PaymentProcessor } from '../processor';
import { hasStatus, PayPalRefusal, type PayPalRest } from './rest';
import { createdShape, experienceOf, savedShape } from './shapes';

type Vault = Pick<PaymentProcessor, 'beginSaving' | 'finishSaving' | 'forget'>;

const WALLET_TERMS = {
  usage_type: 'MERCHANT',
  // Two passengers who share a PayPal account must not share a token.
  permit_multiple_payment_tokens: true,
};

const mayNotSave = (error: unknown) =>
  error instanceof PayPalRefusal &&
  (error.status === 403 || error.issue.startsWith('NOT_ENABLED_TO_VAULT'));

const brandName = (brand: string) =>
  brand.charAt(0) + brand.slice(1).toLowerCase().replaceAll('_', ' ');

export const payPalVault = (rest: PayPalRest): Vault => ({
  async beginSaving(key, payer) {
    const source = {
      ...(payer.kind === 'paypal' && WALLET_TERMS),
      experience_context: experienceOf(payer),
    };
    try {
      const { id, links } = createdShape.parse(
        await rest({
          method: 'post',
          url: '/v3/vault/setup-tokens',
          requestId: `${key}-setup`,
          data: { payment_source: { [payer.kind]: source } },
        })
      );
      const url = links.find(({ rel }) => rel === 'approve')?.href;
      return { setupToken: id, ...(payer.kind === 'paypal' && { url }) };
    } catch (error) {
      if (mayNotSave(error)) return null;
      throw error;
    }
  },

  async finishSaving(key, setupToken) {
    const token = { id: setupToken, type: 'SETUP_TOKEN' };
    try {
      const { id, payment_source } = savedShape.parse(
        await rest({
          method: 'post',
          url: '/v3/vault/payment-tokens',
          requestId: `${key}-token`,
          data: { payment_source: { token } },
        })
      );
      const { card, paypal } = payment_source;
      return {
        status: 'saved',
        token: id,
        label: card ? brandName(card.brand) : (paypal?.email_address ?? ''),
        last4: card?.last_digits ?? null,
      };
    } catch (error) {
      if (mayNotSave(error)) return { status: 'not_allowed' };
      if (hasStatus(error, 404, 422)) return { status: 'unapproved' };
      throw error;
    }
  },

  async forget(token) {
    const url = `/v3/vault/payment-tokens/${token}`;
    await rest({ method: 'delete', url }).catch((error: unknown) => {
      if (!hasStatus(error, 404)) throw error;
    });
  },
});
