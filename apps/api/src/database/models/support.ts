// Tickets, their replies, and company leads.
import type { Lead, Ticket, TicketReply } from '@ohtli/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Dated } from '../../utils/dated';
import { idColumn, type Stored } from './table';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export type TicketRecord = Stored<Dated<Ticket>, 'number'>;
type ReplyRecord = Stored<Dated<TicketReply> & { ticketId: string }>;
type LeadRecord = Stored<Dated<Lead> & { userId: string }>;

export const defineSupportModels = (sequelize: Sequelize) => ({
  tickets: sequelize.define<TicketRecord>('support_tickets', {
    id: idColumn(),
    number: INTEGER,
    userId: UUID,
    tripId: UUID,
    topic: TEXT,
    message: TEXT,
    status: TEXT,
    createdAt: DATE,
    updatedAt: DATE,
  }),
  ticketReplies: sequelize.define<ReplyRecord>('ticket_replies', {
    id: idColumn(),
    ticketId: UUID,
    author: TEXT,
    message: TEXT,
    createdAt: DATE,
  }),
  companyLeads: sequelize.define<LeadRecord>('company_leads', {
    id: idColumn(),
    userId: UUID,
    companyName: TEXT,
    contactName: TEXT,
    contactEmail: TEXT,
    fleetSize: INTEGER,
    createdAt: DATE,
  }),
});
