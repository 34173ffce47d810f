// E-mails the operator what passengers and companies write. What was erased
// with its account in the meantime is not sent.
import { anyUnmailed, claimUnmailed } from '../../database/queries/tickets';
import type { Mail } from '../../gateways/mail';
import { leadMail, newTicketsMail, replyMail } from '../../i18n/support-mail';
import type { Context } from '../context';
import { enqueue, type Job } from '../job';
import type { Deadline } from '../trips/deadline';

const QUOTED_IN_A_MAIL = 20;

const mailOperator = ({ mail, settings }: Context, news: Omit<Mail, 'to'>) =>
  mail.send({
    ...news,
    to: settings.OPERATOR_EMAIL,
    subject: `Ohtli. ${news.subject}`,
    text: `${news.text}\n\n${settings.PUBLIC_URL}/console/`,
  });

const ticketsMailJob: Job<{ ticketIds: string[]; total: number }> = {
  name: 'tickets-mail',
  lane: 'mail',
  async run(ctx, { ticketIds, total }) {
    const tickets = await ctx.db.tickets.findAll({
      where: { id: ticketIds },
      order: ['number'],
    });
    if (tickets.length) await mailOperator(ctx, newTicketsMail(tickets, total));
  },
};

export const replyMailJob: Job<{ replyId: string }> = {
  name: 'ticket-reply-mail',
  lane: 'mail',
  async run(ctx, { replyId }) {
    const reply = await ctx.db.ticketReplies.findByPk(replyId);
    const ticket = reply && (await ctx.db.tickets.findByPk(reply.ticketId));
    if (ticket) await mailOperator(ctx, replyMail(ticket, reply.message));
  },
};

export const leadMailJob: Job<{ leadId: string }> = {
  name: 'lead-mail',
  lane: 'mail',
  async run(ctx, { leadId }) {
    const lead = await ctx.db.companyLeads.findByPk(leadId);
    if (lead) await mailOperator(ctx, leadMail(lead));
  },
};

export const SUPPORT_JOBS = [ticketsMailJob, replyMailJob, leadMailJob];

/**
 * The tickets opened between two sweeps share one mail, so that a flood of them
 * can't hold up a safety alert's.
 */
export const mailNewTickets: Deadline = async (ctx) => {
  if (await anyUnmailed(ctx.db)) {
    await ctx.db.transaction(async (tx) => {
      const batch = await claimUnmailed(ctx.db, QUOTED_IN_A_MAIL, tx);
      if (batch.total > 0) await enqueue(ctx, ticketsMailJob, batch, tx);
    });
  }
  // Any more would have the sweep come back at once, for a mail a ticket.
  return 0;
};
