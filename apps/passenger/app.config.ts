// The phone app's identity and native settings. It asks for her location while
// in use, and for nothing else.
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'mx.ohtli.passenger';

const WHY_LOCATION = {
  es: 'Ohtli usa tu ubicación para recogerte donde estás y, si pides ayuda, para mostrarla a tus contactos.',
  en: 'Ohtli uses your location to pick you up where you are and, if you ask for help, to show it to your contacts.',
};

const config: ExpoConfig = {
  name: 'Ohtli',
  slug: 'ohtli',
  scheme: 'ohtli',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    es: { ios: { NSLocationWhenInUseUsageDescription: WHY_LOCATION.es } },
    en: { ios: { NSLocationWhenInUseUsageDescription: WHY_LOCATION.en } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: './GoogleService-Info.plist',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: './google-services.json',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png' },
    // Her cached trips stay on this phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY_LOCATION.es,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        // The theme's page colours. This file can import no TypeScript.
        backgroundColor: '#F9FAFB',
        dark: { backgroundColor: '#111827' },
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY },
    ],
  ],
};

export default config;
