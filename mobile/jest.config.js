const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

// Expo's own fetch needs its native module. This setting leaves Node's in place, which reaches the real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ESM_ONLY = ['p-limit', 'yocto-queue', 'uuid', 'markdown-it-cjk-friendly', 'get-east-asian-width'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironmentOptions: { customExportConditions: ['react-native'], globalsCleanup: 'off' },
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/native-mocks.js', '<rootDir>/test/real-network.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^ws$': require.resolve('ws') },
  transform: { ...transform, '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY.join('|')}|`),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  testTimeout: 240_000,
  // The app's cache and reconnect timers outlive a test, as they outlive a screen.
  forceExit: true,
};
