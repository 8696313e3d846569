// Some screens show dates in the device's time zone, which must not be the developer's.
process.env.TZ = 'UTC';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
];

const buildProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  // A worker with a large heap needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
};
