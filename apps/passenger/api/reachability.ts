// "Offline" means that our server doesn't answer. The phone's own word is only
// a reason to ask it, since that word is sometimes wrong.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Backend } from '../services/backend';
import { useConnection } from '../store/connection';

const ASK_AGAIN_MS = 2000;

/** Watches until the returned function is called. */
export function watchReachability(backend: Backend): () => void {
  const ask = async () =>
    useConnection.setState({ reachable: await backend.answers() });

  // By default NetInfo polls one of Google's hosts.
  NetInfo.configure({
    reachabilityUrl: `${backend.url}/health`,
    reachabilityTest: ({ status }) => Promise.resolve(status === 200),
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      if (isConnected === false || isInternetReachable === false) void ask();
    }
  );
  const asking = setInterval(() => {
    if (!useConnection.getState().reachable && focusManager.isFocused())
      void ask();
  }, ASK_AGAIN_MS);

  // Queries refresh when the server is back, and when she is.
  const stopStore = useConnection.subscribe(({ reachable }) =>
    onlineManager.setOnline(reachable)
  );
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background')
  );

  return () => {
    stopNetInfo();
    clearInterval(asking);
    stopStore();
    foreground.remove();
  };
}
