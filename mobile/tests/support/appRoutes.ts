import { join } from 'node:path';

import { getMockContext } from 'expo-router/testing-library';

// That import replaces Reanimated with a mock that lacks useReducedMotion. The real module runs under Jest,
// and is restored for every module that loads after this one.
jest.dontMock('react-native-reanimated');

export const appRoutes = getMockContext(join(__dirname, '../../app'));
