// Keeps Node's fetch, which jest-expo otherwise replaces with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The fake timers below advance with real time, so Testing Library must not advance them too.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = '1';
// tests/support/setup.js unmounts the app, after it has cut off the app's requests.
process.env.RNTL_SKIP_AUTO_CLEANUP = '1';

const ES_MODULE_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join('|')})`],
    moduleNameMapper: {
      '^lucide-react-native/icons/': '<rootDir>/tests/support/mocks/lucideIcon.js',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    fakeTimers: {
      enableGlobally: true,
      advanceTimers: 5,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    },
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    // The fault sequences take long and run no platform code, so one preset is enough.
    { ...createProject('android'), testPathIgnorePatterns: ['faultSequences'] },
  ],
  // Workers often wait for the server and for timers, so the parent process needs no core.
  maxWorkers: '100%',
  globalSetup: '<rootDir>/tests/support/server/startTestServer.js',
  globalTeardown: '<rootDir>/tests/support/server/stopTestServer.js',
  // The first test of a file also pays for transforming the screens that it opens.
  testTimeout: 120_000,
};
