// Who is signed in, or signing in.
import { create } from 'zustand';
import { hersAlone, keptStore } from './kept';

/** In memory only. Its copy is in the phone's secure storage. */
export const useToken = hersAlone(
  create<{ token: string | null }>(() => ({ token: null }))
);

interface Session {
  userId: string | null;
  /** A code is on its way, so reopening the app returns to its entry. */
  awaitedCode: { phone: string; sentAt: number } | null;
}

export const useSession = hersAlone(
  keptStore<Session>('session', { userId: null, awaitedCode: null })
);
