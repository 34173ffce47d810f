// The time, ticking.
import { useEffect, useState } from 'react';
import { serverNow } from '../store/connection';

export function useTicking(clock: () => number, everyMs = 1000): number {
  const [now, setNow] = useState(clock);
  useEffect(() => {
    const ticking = setInterval(() => setNow(clock()), everyMs);
    return () => clearInterval(ticking);
  }, [clock, everyMs]);
  return now;
}

/** For countdowns to the server's deadlines, whatever the phone's clock says. */
export const useServerNow = (everyMs?: number): number =>
  useTicking(serverNow, everyMs);
