// Crash reports, to Firebase Crashlytics.
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../device';

// Asked for at start, since that is what installs its handler for fatal errors.
const crashlytics = getCrashlytics();

export const crashlyticsReporter: CrashReporter = {
  report: (error) => recordError(crashlytics, error),
};
