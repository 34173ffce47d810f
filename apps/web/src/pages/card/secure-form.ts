// Opens PayPal's Card Fields. Each field is a frame of PayPal's, so what she
// types goes there, and this page can't read it.
// It is version 5 of PayPal's script: version 6 has failed for Mexican merchants.
import { PALETTES } from '@ohtli/theme';
import { loadScript } from '@paypal/paypal-js/sdk-v5';
import { askServer } from '../../ask-server';
import { language } from '../../language';
import { WORDS } from './words';

const askForForm = askServer<'getCardForm'>('get', '/card-forms/:id');

const FIELD_NAMES = ['number', 'expiry', 'code'] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

function fieldStyle() {
  const dark = matchMedia('(prefers-color-scheme: dark)').matches;
  const { ink, card, line } = PALETTES[dark ? 'dark' : 'light'];
  const input = {
    color: ink,
    background: card,
    border: `1px solid ${line}`,
    'border-radius': '12px',
    padding: '12px 16px',
    'font-size': '16px',
    'font-family': 'system-ui, sans-serif',
  };
  return { input };
}

/** Null once the form has expired. Rejects if it can't be loaded. */
export async function openSecureForm(id: string) {
  const { data: form, error } = await askForForm({ id });
  if (error?.code === 'not_found' || error?.fields) return null;
  if (error) throw new Error(error.code);
  const { purpose } = form;

  const paypal = await loadScript({
    sdkBaseUrl: form.sdkUrl,
    clientId: form.clientId,
    components: 'card-fields',
    currency: 'MXN',
    intent: 'authorize',
    locale: language === 'es' ? 'es_MX' : 'en_US',
    dataCspNonce: document.querySelector<HTMLElement>('[property=csp-nonce]')
      ?.nonce,
  });
  const card = paypal?.CardFields?.({
    ...('orderId' in purpose
      ? { createOrder: () => Promise.resolve(purpose.orderId) }
      : { createVaultSetupToken: () => Promise.resolve(purpose.setupToken) }),
    style: fieldStyle(),
    onApprove: () => location.replace(form.doneUrl),
    // `submit` rejects with the same error, and she is told there.
    onError: () => {},
  });
  if (!card?.isEligible()) throw new Error('PayPal offers no card fields');

  return {
    amount: 'amount' in purpose ? purpose.amount : null,
    cancelUrl: form.cancelUrl,
    fields: {
      number: card.NumberField({ placeholder: WORDS.number.example }),
      expiry: card.ExpiryField({ placeholder: WORDS.expiry.example }),
      code: card.CVVField({ placeholder: WORDS.code.example }),
    },
    async wrongFields(): Promise<FieldName[]> {
      const { fields } = await card.getState();
      const states = {
        number: fields.cardNumberField,
        expiry: fields.cardExpiryField,
        code: fields.cardCvvField,
      };
      return FIELD_NAMES.filter((name) => !states[name].isValid);
    },
    submit: () => card.submit(),
  };
}

export type SecureForm = NonNullable<
  Awaited<ReturnType<typeof openSecureForm>>
>;
