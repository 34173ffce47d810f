// Texts of the Support pages.
import type { Wording } from './wording';

export const supportTexts = {
  support: {
    search: ['Celular o número de caso', 'Phone or ticket number'],
    empty: ['No hay casos aquí.', 'There are no tickets here.'],
    one: ['Caso', 'Ticket'],
    title: ['Caso #{{number}}', 'Ticket #{{number}}'],
    message: ['Mensaje', 'Message'],
    conversation: ['Conversación', 'Conversation'],
    herTrips: ['Ver sus viajes', 'See their trips'],
    answer: ['Respuesta', 'Answer'],
    answerHint: ['La leerá en la app.', 'They read it in the app.'],
    send: ['Enviar', 'Send'],
    close: ['Cerrar caso', 'Close ticket'],
    closeAbout: [
      'Se abrirá de nuevo si la persona vuelve a escribir.',
      'It opens again if the passenger writes back.',
    ],
    tabs: {
      open: ['Por responder', 'To answer'],
      answered: ['Respondidos', 'Answered'],
      closed: ['Cerrados', 'Closed'],
      all: ['Todos', 'All'],
    },
    statuses: {
      open: ['Abierto', 'Open'],
      answered: ['Respondido', 'Answered'],
      closed: ['Cerrado', 'Closed'],
    },
    topics: {
      trip: ['Un viaje', 'A trip'],
      payment: ['Pagos y cobros', 'Payments'],
      lost_item: ['Objeto olvidado', 'Lost item'],
      safety: ['Seguridad', 'Safety'],
      account: ['Cuenta', 'Account'],
      other: ['Otro tema', 'Something else'],
    },
  },
} satisfies Wording;
