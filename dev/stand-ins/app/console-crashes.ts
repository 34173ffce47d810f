// Crash reports go to the console.
import type { CrashReporter } from '@ohtli/passenger/services/device';

export const consoleCrashes: CrashReporter = { report: console.error };
