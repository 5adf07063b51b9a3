const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'color',
  'standard-navigation',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test'] : [],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    // Its own clean-up first waits a turn outside `act`, in which a live event may arrive.
    '@testing-library/react-native/dont-cleanup-after-each',
    '<rootDir>/test/support/nativeModules.js',
    '<rootDir>/test/support/hermes.js',
  ],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  // The shared rules are outside this folder, and take their packages from it.
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: {
    // The presets stub out the phone's network, so calls go through Node's.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 120_000,
  maxWorkers: 2,
};
