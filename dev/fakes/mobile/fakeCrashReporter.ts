import type { CrashReporterAdapter } from '@cinque/mobile/adapters/crashReporter';

export const fakeCrashReporter: CrashReporterAdapter = {
  reportError: (error) => console.info('Crash report:', error),
};
