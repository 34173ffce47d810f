// The one way to the server. It sends her token, and notes what comes back.
import { Refused, type Call } from '@ohtli/contract';
import type { AppServices } from '../services';
import { noteServerTime, useConnection } from '../store/connection';
import { eraseHerStores } from '../store/kept';
import { currentLanguage } from '../store/language';
import { useToken } from '../store/session';
import { Unanswered } from '../utils/failures';
import { eraseCache } from './cache';

export const TOKEN_KEY = 'ohtli.token';

let handedIn: AppServices | undefined;

export function connectServices(services: AppServices): void {
  handedIn = services;
}

/** The services, for code that runs outside components. */
export function outside(): AppServices {
  if (!handedIn) throw new Error('The app has not started');
  return handedIn;
}

/** Removes her token, and everything of hers, from this phone. */
export async function forgetAccount(): Promise<void> {
  eraseHerStores();
  await Promise.all([eraseCache(), outside().secrets.remove(TOKEN_KEY)]);
}

export const call: Call = async (name, ...input) => {
  const { token } = useToken.getState();
  const isSameAccount = () => token === useToken.getState().token;
  const client = outside().backend.clientFor({
    token,
    language: currentLanguage(),
    onServerTime: noteServerTime,
  });

  const reply = await client(name, ...input).catch(async (error: unknown) => {
    const answered = error instanceof Refused;
    useConnection.setState({ reachable: answered });
    // Not axios's own error, which holds her token and would be cached.
    if (!answered) throw new Unanswered();
    if (error.status === 401 && isSameAccount()) await forgetAccount();
    throw error;
  });
  useConnection.setState({ reachable: true });
  // A reply that outlived her session must not reach the next account's cache.
  if (!isSameAccount()) throw new Unanswered();
  return reply;
};
