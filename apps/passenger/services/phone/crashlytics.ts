// Crash reports, to Firebase Crashlytics.
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../device';

export const crashlyticsReporter: CrashReporter = {
  report: (error) => recordError(getCrashlytics(), error),
};
