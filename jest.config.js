module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/test/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  // The first test of a cold run includes the time that Babel takes to transform React Native.
  testTimeout: 120_000,
  // Each screen test file loads all of React Native, so a long-lived worker is restarted.
  workerIdleMemoryLimit: '1GB',
};
