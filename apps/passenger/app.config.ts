// The phone app's identity and native settings.
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ohtli',
  slug: 'ohtli',
  scheme: 'ohtli',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
