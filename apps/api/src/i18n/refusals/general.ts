// Refusals that any request can meet.

export const generalRefusals = {
  invalid_input: {
    status: 400,
    es: 'Revisa estos datos: {fields}',
    en: 'Check these fields: {fields}',
  },
  unreadable_request: {
    status: 400,
    es: 'No pudimos leer la solicitud. Debe ser un objeto JSON.',
    en: 'We could not read the request. It must be a JSON object.',
  },
  unauthorized: {
    status: 401,
    es: 'Tu sesión terminó. Vuelve a iniciar sesión.',
    en: 'You are signed out. Sign in again.',
  },
  not_found: {
    status: 404,
    es: 'No encontramos lo que buscas.',
    en: 'We could not find that.',
  },
  too_large: {
    status: 413,
    es: 'La solicitud pasa del límite de {limit}.',
    en: 'The request is over the limit of {limit}.',
  },
  too_many_requests: {
    status: 429,
    es: 'Pasaste del límite de {limit} solicitudes por minuto. Espera un momento.',
    en: 'You passed the limit of {limit} requests a minute. Wait a moment.',
  },
  server_fault: {
    status: 500,
    es: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
    en: 'Something failed on our side. Try again.',
  },
  busy: {
    status: 503,
    es: 'Tenemos mucha demanda. Inténtalo en unos segundos.',
    en: 'We are very busy. Try again in a few seconds.',
  },
  map_unavailable: {
    status: 503,
    es: 'El mapa no está disponible por ahora.',
    en: 'The map is not available right now.',
  },
};
