import type { CrashReporter } from '../CrashReporter';

/** Writes to the device log. A store build replaces it with Crashlytics: see docs/release.md. */
export const consoleCrashReporter: CrashReporter = {
  recordError: (error, context) => console.error(context, error),
};
