// These packages ship ES modules, JSX or Flow, which Jest must transform.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  'standard-navigation',
];

// Every file runs on the iOS preset. Loading the app takes seconds, so only these also run on Android's.
const ANDROID_TESTS = [
  '**/adapters/*.test.{ts,tsx}',
  '**/{chatPage,discover,places,routes,signIn,systemIntegration}.test.{ts,tsx}',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Jest applies each file in tests/__mocks__ to the package of the same name.
    roots: ['<rootDir>/tests'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpEnvironment.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // The tests talk to a real server, which needs the Node.js builds of the network clients.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws', { paths: [require.resolve('engine.io-client')] }),
    },
  };
}

module.exports = {
  projects: [createProject('ios', ['**/*.test.{ts,tsx}']), createProject('android', ANDROID_TESTS)],
  globalSetup: '<rootDir>/tests/support/globalSetup.js',
  globalTeardown: '<rootDir>/tests/support/stopServer.js',
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: '100%',
  testTimeout: 120_000,
};
