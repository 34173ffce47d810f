// Emergencies that the server doesn't have yet: each trip's alert id.
import { hersAlone, keptStore } from './kept';

export const useUnsentAlerts = hersAlone(
  keptStore<Record<string, string>>('alerts', {})
);

export const useIsAlertUnsent = (tripId: string): boolean =>
  useUnsentAlerts((alerts) => tripId in alerts);
