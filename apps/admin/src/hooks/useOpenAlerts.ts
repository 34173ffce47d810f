// The unresolved alerts, kept fresh even while the tab is in the background.
import { useReply } from './useReply';

export const useOpenAlerts = () =>
  useReply(
    'listOpenAlerts',
    {},
    { refetchInterval: 3000, refetchIntervalInBackground: true }
  );
