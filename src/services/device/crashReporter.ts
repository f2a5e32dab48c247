export interface CrashReporter {
  /** Reports the error's type and stack frames. Its message, which can hold personal data, is dropped. */
  recordError(error: unknown): void;
}
