// The server's time, drawing again every second.
import { useEffect, useReducer } from 'react';
import { serverTime } from '../server-clock';

export function useServerTime(): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);
  return serverTime();
}
