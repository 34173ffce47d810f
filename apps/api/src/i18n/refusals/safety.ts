// Refusals about share links, watchers and the boarding PIN.

export const safetyRefusals = {
  link_unavailable: {
    status: 404,
    es: 'Este enlace no está disponible',
    en: 'This link is unavailable',
  },
  link_expired: { status: 410, es: 'El viaje terminó', en: 'Trip ended' },
  link_token_used: {
    status: 409,
    es: 'Ese enlace ya se usó. Crea uno nuevo.',
    en: 'That link has been used. Make a new one.',
  },
  too_many_links: {
    status: 409,
    es: 'Un viaje puede tener hasta {limit} enlaces.',
    en: 'A trip can have up to {limit} links.',
  },
  asked_too_soon: {
    status: 429,
    es: 'Le acabamos de preguntar. Se puede una vez cada 2 minutos.',
    en: 'We have just asked. It can be done once every 2 minutes.',
  },
  too_often: {
    status: 429,
    es: 'Eso se puede hacer hasta {limit} veces por hora. Si hay peligro, llama al 911.',
    en: 'That can be done up to {limit} times an hour. If there is danger, call 911.',
  },
  pin_required: {
    status: 422,
    es: 'Pide el PIN a quien sube para iniciar el viaje.',
    en: 'Ask the passenger for the PIN to start the ride.',
  },
  pin_wrong: {
    status: 422,
    es: 'El PIN no es correcto. Intentos que quedan: {triesLeft}.',
    en: 'That PIN is not right. Tries left: {triesLeft}.',
  },
};
