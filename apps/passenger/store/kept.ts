// Stores that outlive the app's closing, and those that end with her session.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const restorers: (() => Promise<void> | void)[] = [];
const erasers: (() => void)[] = [];

/** A store that is saved on the phone. */
export function keptStore<State extends object>(name: string, initial: State) {
  const store = create(
    persist(() => initial, {
      name: `ohtli.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    })
  );
  restorers.push(store.persist.rehydrate);
  return store;
}

/** Marks a store as one account's, to be emptied when she signs out. */
export function hersAlone<State, Store>(store: Store & StoreApi<State>): Store {
  erasers.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export async function restoreStores(): Promise<void> {
  await Promise.all(restorers.map((restore) => restore()));
}

export const eraseHerStores = (): void => erasers.forEach((erase) => erase());
