export interface CrashReporterAdapter {
  /** Reports a value that was thrown and caught. Uncaught errors and native crashes need no call. */
  reportError: (error: unknown) => void;
}
