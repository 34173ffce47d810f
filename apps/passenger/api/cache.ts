// The cache of server data. A query marked `kept` is also saved on the phone.
import { DAY_S, Refused } from '@ohtli/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { withinBudget } from './cache-budget';

export const queryCache = new QueryClient({
  defaultOptions: {
    // The phone can be wrong about being offline, so always try.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 30_000,
      retry: (failures, error) =>
        failures < 2 && error instanceof Refused && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options, to have it at a cold start with no network. */
export const kept = { meta: { kept: true }, gcTime: Infinity };

const KEPT_MS = 90 * DAY_S * 1000;

// Data whose refresh failed is exactly what she needs offline, so it stays.
const isWorthKeeping = ({ meta, state }: Query) =>
  meta?.kept === true &&
  state.data !== undefined &&
  Date.now() - state.dataUpdatedAt < KEPT_MS;

const STORAGE_KEY = 'ohtli.cache';

let stopKeeping: (() => void) | undefined;

/** Restores and keeps saving this account's cache. Another's is discarded. */
export async function openCache(userId: string): Promise<void> {
  let keeping = true;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    throttleTime: 250,
    serialize: (cache) => JSON.stringify(withinBudget(cache)),
    storage: {
      ...AsyncStorage,
      // A save may still be waiting its turn when she signs out.
      setItem: (key, text) => keeping && AsyncStorage.setItem(key, text),
    },
  });
  const [stop, restored] = persistQueryClient({
    queryClient: queryCache,
    persister,
    buster: userId,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: isWorthKeeping,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: kept } },
  });
  stopKeeping = () => {
    keeping = false;
    stop();
  };
  // An unreadable cache has been removed, and the server has it all.
  await restored.catch(() => {});
}

export async function eraseCache(): Promise<void> {
  stopKeeping?.();
  queryCache.clear();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
