// Keeps her whereabouts current while she is signed in.
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/services';
import { useWhereabouts } from '../store/whereabouts';

// A position may never come. She can type a pickup meanwhile.
const PATIENCE_MS = 5000;

export function useLocating(): void {
  const { locator } = useServices();
  const [allowed, setAllowed] = useState<boolean>();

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
        })
      : undefined;
    return () => {
      clearTimeout(patience);
      stop?.();
    };
  }, [locator, allowed]);
}
