// Links to her trips. The phone makes each token, and the server keeps its hash.
import { queryOptions } from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';
import { kept, queryCache } from './cache';
import { call } from './client';

const TOKEN_BYTES = 32;

const newToken = () =>
  btoa(String.fromCharCode(...getRandomValues(new Uint8Array(TOKEN_BYTES))))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

export const shareLinksQuery = (id: string) =>
  queryOptions({
    queryKey: ['share-links', id],
    queryFn: () => call('listShareLinks', { id }),
    staleTime: 0,
  });

/** Registered once and kept, so that she has a link with no connection. */
export const standbyLinkQuery = (id: string) =>
  queryOptions({
    ...kept,
    queryKey: ['standby-link', id],
    queryFn: () =>
      call('createShareLink', { id, token: newToken(), standby: true }),
    staleTime: Infinity,
    refetchOnReconnect: true,
  });

export async function createShareLink(id: string) {
  const link = await call('createShareLink', { id, token: newToken() });
  void queryCache.invalidateQueries(shareLinksQuery(id));
  return link;
}

export async function textShareLinks(id: string, contactIds: string[]) {
  await call('textShareLinks', { id, contactIds });
  await queryCache.invalidateQueries(shareLinksQuery(id));
}

export async function revokeShareLink(link: { id: string; tripId: string }) {
  await call('revokeShareLink', { id: link.id });
  const standby = standbyLinkQuery(link.tripId);
  if (queryCache.getQueryData(standby.queryKey)?.id === link.id)
    void queryCache.resetQueries(standby);
  await queryCache.invalidateQueries(shareLinksQuery(link.tripId));
}
