// Everything outside the app, as its entry hands it in.
import type { MapScene } from '@ohtli/theme';
import type { ComponentType } from 'react';
import type { Backend } from './backend';
import type {
  CrashReporter,
  InAppBrowser,
  SecretStorage,
  SystemApps,
} from './device';
import type { LiveFeed } from './live-feed';
import type { Locator } from './locator';
import type { WhenPickerProps } from './when-picker';
import type { PushNotifier } from './push-notifier';

export interface AppServices {
  backend: Backend;
  feed: LiveFeed;
  MapView: ComponentType<MapScene>;
  WhenPicker: ComponentType<WhenPickerProps>;
  locator: Locator;
  secrets: SecretStorage;
  system: SystemApps;
  browser: InAppBrowser;
  crashes: CrashReporter;
  push?: PushNotifier;
}
