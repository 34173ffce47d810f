// Does something at once and then every few seconds, while it is wanted.
import { useEffect, useEffectEvent } from 'react';

export function useRepeating(
  wanted: boolean,
  everyMs: number,
  work: () => void
) {
  const doWork = useEffectEvent(work);
  useEffect(() => {
    if (!wanted) return;
    doWork();
    const timer = setInterval(() => doWork(), everyMs);
    return () => clearInterval(timer);
  }, [wanted, everyMs]);
}
