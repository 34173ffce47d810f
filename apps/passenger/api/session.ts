// Signing in, staying signed in, and signing out.
import { secondsBetween, WAITS } from '@ohtli/contract';
import { restoreStores } from '../store/kept';
import { useSession, useToken } from '../store/session';
import { profileQuery } from './account';
import { openCache, queryCache } from './cache';
import { call, forgetAccount, outside, TOKEN_KEY } from './client';

export async function restoreSession(): Promise<void> {
  await restoreStores();
  const { userId, awaitedCode } = useSession.getState();
  if (
    awaitedCode &&
    secondsBetween(awaitedCode.sentAt, Date.now()) < WAITS.codeLife
  )
    return;

  // iOS keeps a token through a reinstall. With no user beside it, it is stale.
  const token = userId && (await outside().secrets.get(TOKEN_KEY));
  if (!userId || !token) return forgetAccount();
  await openCache(userId);
  useToken.setState({ token });
}

export async function askForCode(phone: string): Promise<void> {
  await call('requestCode', { phone });
  useSession.setState({ awaitedCode: { phone, sentAt: Date.now() } });
}

export async function enterWithCode(
  phone: string,
  code: string
): Promise<void> {
  const { token, user } = await call('verifyCode', { phone, code });
  await outside().secrets.set(TOKEN_KEY, token);
  await openCache(user.id);
  queryCache.setQueryData(profileQuery.queryKey, user);
  useToken.setState({ token });
  useSession.setState({ userId: user.id, awaitedCode: null });
}

/** Fails with no connection, since her token would go on working. */
export async function leaveAccount(): Promise<void> {
  await call('signOut');
  await forgetAccount();
}
