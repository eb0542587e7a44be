import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

const crashlyticsHandler = jest.fn();
getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
const { nativeCrashReporter } = require('../../adapters/native/nativeCrashReporter');

const MESSAGE = 'cannot parse "anna@cinque.test\n    at Via Roma 1"';
const HERMES_FRAME = '    at MatchRow (address at index.android.bundle:1:48213)';
const error = Object.assign(new TypeError(MESSAGE), { stack: `TypeError: ${MESSAGE}\n${HERMES_FRAME}` });
const expectedReport = { message: 'TypeError', stack: `TypeError\n${HERMES_FRAME}` };

it('reports only the name and frames of a caught error', () => {
  nativeCrashReporter.reportError(error);

  const [, { message, stack }] = recordError.mock.lastCall;
  expect({ message, stack }).toEqual(expectedReport);
});

it('reports only the name and frames of an uncaught error', () => {
  ErrorUtils.reportFatalError(error);

  const [{ message, stack }, isFatal] = crashlyticsHandler.mock.lastCall;
  expect({ message, stack, isFatal }).toEqual({ ...expectedReport, isFatal: true });
});

it('reports only the type of a thrown value that is not an error', () => {
  nativeCrashReporter.reportError('anna@cinque.test');

  expect(recordError.mock.lastCall[1].message).toBe('a value of type string was thrown');
});
