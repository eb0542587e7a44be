import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporterAdapter } from '../crashReporter';

// `getCrashlytics` installs a global handler, which would send the message of an uncaught error.
const crashlytics = getCrashlytics();
const reportUncaughtError = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

export const nativeCrashReporter: CrashReporterAdapter = {
  reportError: (error) => recordError(crashlytics, redactError(error)),
};

/** Returns an error with only the name and stack frames of `error`, whose message may quote user data. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`a value of type ${typeof error} was thrown`);
  }
  const { name, message, stack = '' } = error;
  const frames = stack.replace(message, '').match(/^ +at .+$/gm) ?? [];
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}
