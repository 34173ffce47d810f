// What the card page says.
import { inPageLanguage } from '../../language';

export const WORDS = inPageLanguage({
  es: {
    page: 'Tu tarjeta',
    save: 'Guardar tarjeta',
    approve: (amount: string) => `Autorizar ${amount}`,
    cancel: 'Cancelar',
    retry: 'Reintentar',
    loading: 'Cargando el formulario seguro',
    privacy:
      'PayPal procesa los datos de tu tarjeta. Ohtli nunca ve el número completo. Al continuar, aceptas que se usen para pagar tus viajes.',
    gone: 'Este formulario venció. Vuelve a la app e inténtalo de nuevo.',
    unavailable:
      'No pudimos abrir el formulario seguro. Revisa tu conexión e inténtalo de nuevo.',
    refused: 'No pudimos usar esa tarjeta. Revisa los datos o prueba con otra.',
    number: {
      label: 'Número de tarjeta',
      example: '0000 0000 0000 0000',
      fault: 'Revisa el número de la tarjeta',
    },
    expiry: {
      label: 'Vencimiento',
      example: 'MM / AA',
      fault: 'Revisa la fecha',
    },
    code: { label: 'CVV', example: '123', fault: 'Revisa el código' },
  },
  en: {
    page: 'Your card',
    save: 'Save card',
    approve: (amount) => `Approve ${amount}`,
    cancel: 'Cancel',
    retry: 'Retry',
    loading: 'Loading the secure form',
    privacy:
      'PayPal processes your card details. Ohtli never sees the full number. By continuing, you agree to their use to pay for your trips.',
    gone: 'This form has expired. Go back to the app and try again.',
    unavailable:
      'We could not open the secure form. Check your connection and try again.',
    refused: 'We could not use that card. Check the details, or try another.',
    number: {
      label: 'Card number',
      example: '0000 0000 0000 0000',
      fault: 'Check the card number',
    },
    expiry: { label: 'Expiry', example: 'MM / YY', fault: 'Check the date' },
    code: { label: 'CVV', example: '123', fault: 'Check the code' },
  },
});
