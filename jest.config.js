const { availableParallelism } = require('node:os');

// Days are the phone's own, so the tests run where local midnight is not UTC midnight.
process.env.TZ = 'Europe/Madrid';

const packagesToTransform = [
  '(@|jest-)?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'arktype',
  'jose',
  'p-limit',
  'yocto-queue',
  'pbf',
  '@mapbox',
  'expo-server-sdk',
  'ensure-string',
];

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!${packagesToTransform.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/official-data/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnWarnings.ts'],
  // React Native's mocks would otherwise keep every screen that was ever drawn.
  clearMocks: true,
  // Looking a global up in Jest's sandbox is slow, and Drizzle does it for each part of each query.
  sandboxInjectedGlobals: [
    'Object',
    'Array',
    'Math',
    'JSON',
    'Number',
    'String',
    'Map',
    'Set',
    'Symbol',
  ],
};

/** Screen tests, `.test.tsx`, run once for each phone. */
function phoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/test/support/setUpScreens.ts'],
  };
}

const nodeProject = {
  ...shared,
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { platform: 'web', isServer: true } }] },
};

module.exports = {
  testTimeout: 60_000,
  // Jest would leave one of two cores idle, and fill the memory of a machine with very many.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Jest gives a worker half a second to exit, and one with a large heap can take longer.
  workerIdleMemoryLimit: '400MB',
  projects: [nodeProject, phoneProject('ios'), phoneProject('android')],
};
