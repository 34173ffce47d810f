// Android can't read back a stored value over 2 MB, so the saved cache holds
// only the start of each list and the latest few of each kind of thing.
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const PAGES = 5;
const OF_A_KIND = 30;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pageParams' in data;

const firstPages = ({ pages, pageParams }: InfiniteData<unknown>) => ({
  pages: pages.slice(0, PAGES),
  pageParams: pageParams.slice(0, PAGES),
});

export function withinBudget(cache: PersistedClient): PersistedClient {
  const counts = new Map<unknown, number>();
  const queries = [...cache.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [kind] }) => {
      const count = (counts.get(kind) ?? 0) + 1;
      counts.set(kind, count);
      return count <= OF_A_KIND;
    })
    .map(({ state, ...query }) => ({
      ...query,
      state: isPaged(state.data)
        ? { ...state, data: firstPages(state.data) }
        : state,
    }));
  return { ...cache, clientState: { ...cache.clientState, queries } };
}
