// Where the browser app believes that she is, as chosen in the panel.
import type { AppServices } from '@ohtli/passenger/services';
import type { LiveFeed } from '@ohtli/passenger/services/live-feed';
import { deviceLocator } from '@ohtli/passenger/services/phone/device-locator';
import { SPOTS } from '../demo/spots';
import { standingAt } from '../stand-ins/app/pretend-whereabouts';

const KEY = 'dev.location';

export const LOCATIONS = {
  roma: 'Roma Norte, Mexico City',
  zocalo: 'Zócalo, Mexico City',
  delValle: 'Del Valle, Mexico City',
  guadalajara: 'Guadalajara',
  puebla: 'Puebla (not served)',
  browser: "This browser's own position",
  denied: 'Permission denied',
  silent: 'Allowed, but no position comes',
};
export type LocationChoice = keyof typeof LOCATIONS;

export const chosenLocation = (localStorage.getItem(KEY) ??
  'roma') as LocationChoice;

export function chooseLocation(choice: string): void {
  localStorage.setItem(KEY, choice);
  location.reload();
}

export function whereabouts(
  feed: LiveFeed
): Pick<AppServices, 'locator' | 'feed'> {
  if (chosenLocation === 'browser') return { feed, locator: deviceLocator };
  if (chosenLocation !== 'denied' && chosenLocation !== 'silent') {
    return standingAt(SPOTS[chosenLocation], feed);
  }
  const isAllowed = () => Promise.resolve(chosenLocation === 'silent');
  return { feed, locator: { isAllowed, watch: () => () => {} } };
}
