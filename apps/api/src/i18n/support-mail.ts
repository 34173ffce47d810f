// The operator's mail about tickets and leads, in Spanish. Who wrote a ticket
// stays in the console.
import type { Lead, Ticket, TicketTopic } from '@ohtli/contract';
import { oneLine } from './one-line';

type Quoted = Pick<Ticket, 'number' | 'topic' | 'tripId' | 'message'>;

const TOPICS: Record<TicketTopic, string> = {
  trip: 'Un viaje',
  payment: 'Pagos y cobros',
  lost_item: 'Objeto olvidado',
  safety: 'Seguridad',
  account: 'Cuenta',
  other: 'Otro tema',
};

const headingOf = ({ number, topic }: Quoted) =>
  `Caso ${number}: ${TOPICS[topic]}`;

const quote = (ticket: Quoted, message: string) =>
  [headingOf(ticket), ticket.tripId && `Viaje ${ticket.tripId}`, message]
    .filter(Boolean)
    .join('\n');

export function newTicketsMail(tickets: Quoted[], total: number) {
  const unquoted = total - tickets.length;
  const paragraphs = tickets.map((ticket) => quote(ticket, ticket.message));
  if (unquoted > 0) paragraphs.push(`Hay ${unquoted} más en la consola.`);
  return {
    subject:
      total === 1 ? tickets.map(headingOf).join() : `${total} casos nuevos`,
    text: paragraphs.join('\n\n'),
  };
}

export const replyMail = (ticket: Quoted, message: string) => ({
  subject: `Nuevo mensaje en el caso ${ticket.number}`,
  text: quote(ticket, message),
});

export const leadMail = (lead: Omit<Lead, 'createdAt'>) => ({
  subject: 'Una empresa pide informes',
  replyTo: lead.contactEmail,
  text: [
    `Empresa: ${oneLine(lead.companyName)}`,
    `Contacto: ${oneLine(lead.contactName)}`,
    `Correo: ${lead.contactEmail}`,
    `Tamaño de la flotilla: ${lead.fleetSize}`,
  ].join('\n'),
});
