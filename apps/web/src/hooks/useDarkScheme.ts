// Whether the system's theme is dark, for what CSS doesn't colour.
import { useSyncExternalStore } from 'react';

const dark = matchMedia('(prefers-color-scheme: dark)');

function onChange(notify: () => void) {
  dark.addEventListener('change', notify);
  return () => dark.removeEventListener('change', notify);
}

export const useDarkScheme = (): boolean =>
  useSyncExternalStore(onChange, () => dark.matches);
