import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// A throttled cache write or a retry delay can outlive the last test by 1 s, and Jest kills a worker after 500 ms.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// A warning, such as text outside <Text>, is often a crash on a phone, so any warning fails the test.
const warnings = [];
function recordWarning(...parts) {
  const message = format(...parts);
  // Replies of the real server arrive outside act().
  if (!message.includes('not wrapped in act')) {
    warnings.push(message);
  }
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(recordWarning);
  jest.spyOn(console, 'warn').mockImplementation(recordWarning);
  // NativeWind logs its warning about a class that remounts a component.
  jest.spyOn(console, 'log').mockImplementation(recordWarning);
});

afterEach(() => expect(warnings.splice(0)).toEqual([]));
