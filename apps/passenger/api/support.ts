// Her tickets, company leads, and who the operator is.
import type { InputOf, TicketThread } from '@ohtli/contract';
import { queryOptions } from '@tanstack/react-query';
import { kept, queryCache } from './cache';
import { call } from './client';
import { pagedQuery } from './paging';

// Nothing announces an answer, so the app looks for one while a screen is open.
const AWAITING_ANSWER = { staleTime: 0, refetchInterval: 30_000 };

export const ticketsQuery = {
  ...pagedQuery(['tickets'], (cursor) => call('listTickets', { cursor })),
  ...AWAITING_ANSWER,
};

export const ticketQuery = (id: string) =>
  queryOptions({
    ...kept,
    ...AWAITING_ANSWER,
    queryKey: ['ticket', id],
    queryFn: () => call('getTicket', { id }),
  });

async function keepThread(thread: TicketThread): Promise<TicketThread> {
  const { queryKey } = ticketQuery(thread.id);
  await queryCache.cancelQueries({ queryKey });
  queryCache.setQueryData(queryKey, thread);
  void queryCache.invalidateQueries({ queryKey: ticketsQuery.queryKey });
  return thread;
}

export const createTicket = async (details: InputOf<'createTicket'>) =>
  keepThread({ ...(await call('createTicket', details)), replies: [] });

export const replyToTicket = async (reply: InputOf<'replyToTicket'>) =>
  keepThread(await call('replyToTicket', reply));

export const submitCompanyLead = (details: InputOf<'submitCompanyLead'>) =>
  call('submitCompanyLead', details);

export const fetchOperatorFacts = () => call('getOperatorFacts');
