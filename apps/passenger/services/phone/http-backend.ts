// The server's API, over axios.
import { clientOver, SERVER_TIME_HEADER } from '@ohtli/contract';
import axios from 'axios';
import type { Backend } from '../backend';

// A request may wait on the card processor. A read has no such excuse.
const WRITE_TIMEOUT_MS = 45_000;
const READ_TIMEOUT_MS = 10_000;

export function httpBackend(url: string): Backend {
  const http = axios.create({ baseURL: url, validateStatus: null });
  return {
    url,
    clientFor: ({ token, language, onServerTime }) =>
      clientOver(async (request) => {
        const response = await http.request({
          ...request,
          timeout:
            request.method === 'get' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
          headers: {
            'Accept-Language': language,
            Authorization: token && `Bearer ${token}`,
          },
        });
        const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
        if (serverTime) onServerTime(serverTime);
        return response;
      }),
    answers: () =>
      http.get('/health', { timeout: 4000 }).then(
        ({ status, data }) => status === 200 && typeof data === 'object',
        () => false
      ),
  };
}
