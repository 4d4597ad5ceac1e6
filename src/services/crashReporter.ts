export interface CrashReporter {
  /** False in a build without a DSN, in which nothing is sent. */
  isEnabled: boolean;
  /** Reports an error that reached the error boundary. Uncaught errors are reported without it. */
  reportError(error: unknown): void;
}
