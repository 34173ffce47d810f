// The typed client of the console's endpoints, and the cache of its replies.
import { clientFor, Refused } from '@ohtli/contract';
import { consoleEndpoints } from '@ohtli/contract/console';
import { QueryClient } from '@tanstack/react-query';
import axios from 'axios';
import { t } from 'i18next';
import { forgetSession, useOperatorSession } from '../store/session';

export const askServer = clientFor(consoleEndpoints, async (request) => {
  const { token, language } = useOperatorSession.getState();
  const reply = await axios.request({
    ...request,
    // A change may be a large file on a slow line.
    timeout: request.method === 'get' ? 15_000 : 180_000,
    validateStatus: null,
    headers: { 'Accept-Language': language, Authorization: `Bearer ${token}` },
  });
  if (reply.status === 401) forgetSession();
  return reply;
});

export const replies = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a page must say so and not pass old news for the present.
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !(error instanceof Refused),
    },
    mutations: { networkMode: 'always' },
  },
});

useOperatorSession.subscribe(({ token }) => token ?? replies.clear());

export const failureText = (error: unknown): string =>
  error instanceof Refused ? error.message : t('common.unreachable');
