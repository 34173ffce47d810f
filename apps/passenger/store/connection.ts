// What the app knows of the server: whether it answers, and what time it has.
import { create } from 'zustand';

export const useConnection = create(() => ({
  reachable: true,
  /** The live feed dropped and isn't back yet. */
  feedDown: false,
  /** The phone's clock may be wrong, so countdowns add this to it. */
  serverAheadMs: 0,
}));

export const useIsOffline = (): boolean =>
  useConnection(({ reachable }) => !reachable);

export function noteServerTime(now: number): void {
  useConnection.setState({ serverAheadMs: now - Date.now() });
}

export const serverNow = (): number =>
  Date.now() + useConnection.getState().serverAheadMs;
