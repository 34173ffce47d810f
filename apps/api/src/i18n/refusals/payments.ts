// Refusals about paying, owing and refunding.

export const paymentRefusals = {
  payment_declined: {
    status: 402,
    es: 'Tu pago fue rechazado y no te cobramos nada. Elige otro método de pago.',
    en: 'Your payment was declined and you were not charged. Choose another payment method.',
  },
  approval_required: {
    status: 402,
    es: 'Falta que apruebes el pago.',
    en: 'The payment still needs your approval.',
  },
  payment_pending: {
    status: 409,
    es: 'Tu pago sigue en revisión. Inténtalo en un momento o elige otro método de pago.',
    en: 'Your payment is still under review. Try again in a moment, or choose another payment method.',
  },
  processor_unavailable: {
    status: 503,
    es: 'Las tarjetas y PayPal no responden por ahora. Inténtalo de nuevo o elige otro método de pago.',
    en: 'Cards and PayPal are not answering right now. Try again, or choose another payment method.',
  },
  unpaid_trips: {
    status: 402,
    es: 'Tienes {count} viajes sin pagar. Págalos en Métodos de pago para pedir otro.',
    en: 'You have {count} unpaid trips. Pay them in Payment methods to request another.',
  },
  setup_unapproved: {
    status: 409,
    es: 'No se terminó de agregar el método de pago. Inténtalo de nuevo.',
    en: 'The payment method was not added. Try again.',
  },
  too_many_setups: {
    status: 429,
    es: 'Puedes intentar agregar un método de pago {limit} veces por hora.',
    en: 'You can try to add a payment method {limit} times an hour.',
  },
  too_many_methods: {
    status: 409,
    es: 'Puedes guardar hasta {limit} tarjetas y cuentas de PayPal. Quita una primero.',
    en: 'You can save up to {limit} cards and PayPal accounts. Remove one first.',
  },
  method_not_removable: {
    status: 409,
    es: 'Solo puedes quitar tarjetas y cuentas de PayPal.',
    en: 'Only cards and PayPal accounts can be removed.',
  },
  not_an_app_link: {
    status: 400,
    es: 'Ese enlace no lleva a la app.',
    en: 'That link does not lead to the app.',
  },
  nothing_owed: {
    status: 409,
    es: 'Ese viaje no tiene ningún adeudo.',
    en: 'Nothing is owed for that trip.',
  },
  refund_too_large: {
    status: 409,
    es: 'De ese viaje se pueden reembolsar hasta {limit}.',
    en: 'Up to {limit} of that trip can be refunded.',
  },
  nothing_to_refund: {
    status: 409,
    es: 'Ese viaje no tiene nada que reembolsar.',
    en: 'That trip has nothing to refund.',
  },
  refund_under_way: {
    status: 409,
    es: 'Ese viaje ya tiene un reembolso en curso.',
    en: 'A refund of that trip is already under way.',
  },
  deposit_resolved: {
    status: 409,
    es: 'Ese depósito ya se resolvió.',
    en: 'That deposit has already been dealt with.',
  },
};
