export interface CrashReporter {
  /** Never throws. `error` must hold no personal data. */
  reportError(error: unknown): void;
}
