// These packages ship ES modules, JSX or Flow, which Jest must transform.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  'standard-navigation',
];

// These test code without a platform branch, so one preset is enough.
const PLATFORM_INDEPENDENT_TESTS = ['/tests/services/', '/tests/utils/(?!places)', '/tests/chat/.+\\.ts$', 'developmentBuild'];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Jest applies each file in tests/__mocks__ to the package of the same name.
    roots: ['<rootDir>/tests'],
    testMatch: ['**/*.test.{ts,tsx}'],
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
  projects: [createProject('ios'), { ...createProject('android'), testPathIgnorePatterns: PLATFORM_INDEPENDENT_TESTS }],
  globalSetup: '<rootDir>/tests/support/globalSetup.js',
  globalTeardown: '<rootDir>/tests/support/stopServer.js',
  testTimeout: 120_000,
};
