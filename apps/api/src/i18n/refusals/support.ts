// Refusals about tickets and company leads.

export const supportRefusals = {
  ticket_too_long: {
    status: 409,
    es: 'Este caso llegó al límite de {limit} mensajes. Abre uno nuevo.',
    en: 'This ticket reached the limit of {limit} messages. Open a new one.',
  },
  too_many_leads: {
    status: 429,
    es: 'Ya recibimos tus datos. Puedes enviar hasta {limit} solicitudes por día.',
    en: 'We already have your details. You can send up to {limit} requests a day.',
  },
};
