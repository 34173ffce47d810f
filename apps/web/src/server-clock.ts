// The server's time, since a visitor's own clock may be wrong.

let aheadMs = 0;

export function setServerTime(now: number): void {
  aheadMs = now - Date.now();
}

export const serverTime = (): number => Date.now() + aheadMs;
