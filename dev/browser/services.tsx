// The real backend and feed, and a browser's version of each phone service.
import { httpBackend } from '@ohtli/passenger/services/phone/http-backend';
import { inAppBrowser } from '@ohtli/passenger/services/phone/in-app-browser';
import { socketFeed } from '@ohtli/passenger/services/phone/socket-feed';
import { useScheme } from '@ohtli/passenger/themes/useColours';
import type { MapScene } from '@ohtli/theme';
import { WebMap } from '@ohtli/web-map';
import { consoleCrashes } from '../stand-ins/app/console-crashes';
import { BrowserWhenPicker } from './BrowserWhenPicker';
import { withInAppNotices } from '../stand-ins/app/in-app-notices';
import { chooseLocation, whereabouts } from './location-choice';
import { SERVER_URL } from './server-url';
import { showSystemSheet } from './system-sheet';

function BrowserMap(scene: MapScene) {
  return <WebMap {...scene} serverUrl={SERVER_URL} scheme={useScheme()} />;
}

export const browserServices = withInAppNotices({
  backend: httpBackend(SERVER_URL),
  ...whereabouts(socketFeed(SERVER_URL)),
  MapView: BrowserMap,
  WhenPicker: BrowserWhenPicker,
  browser: inAppBrowser(location.origin),
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  system: {
    async openSettings() {
      if (
        await showSystemSheet(
          'Settings',
          'Let Ohtli use your location?',
          'Allow'
        )
      ) {
        chooseLocation('roma');
      }
    },
    async share(message) {
      void showSystemSheet('A phone would share', message);
    },
    async open(url) {
      void showSystemSheet('A phone would open', decodeURIComponent(url));
    },
  },
  crashes: consoleCrashes,
});
