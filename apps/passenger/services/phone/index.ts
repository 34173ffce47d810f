// The real services. Crashlytics is apart, since it needs a native build.
import { createURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Linking, Share } from 'react-native';
import type { AppServices } from '..';
import { deviceLocator } from './device-locator';
import { httpBackend } from './http-backend';
import { inAppBrowser } from './in-app-browser';
import { NativeMap } from './NativeMap';
import { NativeWhenPicker } from './NativeWhenPicker';
import { socketFeed } from './socket-feed';

export const phoneServices = (
  serverUrl: string
): Omit<AppServices, 'crashes'> => ({
  backend: httpBackend(serverUrl),
  feed: socketFeed(serverUrl),
  MapView: NativeMap,
  WhenPicker: NativeWhenPicker,
  locator: deviceLocator,
  browser: inAppBrowser(createURL('payment')),
  secrets: {
    get: SecureStore.getItemAsync,
    set: SecureStore.setItemAsync,
    remove: SecureStore.deleteItemAsync,
  },
  system: {
    openSettings: () => Linking.openSettings(),
    // Not `canOpenURL` first: it denies `tel:` on Android 11 and later.
    open: (url) => Linking.openURL(url),
    share: async (message) => void (await Share.share({ message })),
  },
});
