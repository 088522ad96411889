import type { CrashReporter } from '@/services/CrashReporter';

/** Sends nothing. Tests read `reports`. */
export class FakeCrashReporter implements CrashReporter {
  readonly reports: { error: unknown; context: string }[] = [];

  recordError(error: unknown, context: string): void {
    this.reports.push({ error, context });
  }
}
