import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporterAdapter } from '../crashReporter';

// `getCrashlytics` installs a global handler, which would send the message of an uncaught error.
// firebase.json keeps it from calling React Native's handler, whose native crash would repeat the report.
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
