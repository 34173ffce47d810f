// Keeps her whereabouts current while she is signed in.
import type { LatLng } from '@ohtli/contract';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { useServices } from '../contexts/services';
import { useWhereabouts } from '../store/whereabouts';

// A position may never come. She can type a pickup meanwhile.
const PATIENCE_MS = 5000;
// Asking about every position of a moving car would use up her requests.
const SETTLE_MS = 3000;

export function useLocating(): void {
  const { locator } = useServices();
  const [allowed, setAllowed] = useState<boolean>();
  const settle = useThrottledCallback(
    (lately: LatLng) => useWhereabouts.setState({ lately }),
    SETTLE_MS
  );

  useEffect(() => {
    const check = (ask: boolean) =>
      locator.isAllowed({ ask }).then(setAllowed, () => setAllowed(false));
    void check(true);
    // She may be coming back from the phone's settings.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check(false);
    });
    return () => foreground.remove();
  }, [locator]);

  useEffect(() => {
    useWhereabouts.setState(
      { status: allowed === false ? 'denied' : 'locating' },
      true
    );
    if (allowed === false) return;
    const patience = setTimeout(
      () => useWhereabouts.setState({ status: 'unavailable' }),
      PATIENCE_MS
    );
    const stop = allowed
      ? locator.watch((here) => {
          clearTimeout(patience);
          useWhereabouts.setState({ status: 'found', here });
          settle(here);
        })
      : undefined;
    return () => {
      clearTimeout(patience);
      settle.cancel();
      stop?.();
    };
  }, [locator, allowed, settle]);
}
