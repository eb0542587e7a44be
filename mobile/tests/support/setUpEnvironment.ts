import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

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
