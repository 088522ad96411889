export interface CrashReporter {
  /** `context` names where the error occurred. It never holds a rider's data. */
  recordError(error: unknown, context: string): void;
}
