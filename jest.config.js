const expoPreset = require('jest-expo/jest-preset');

const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // React and promises schedule their work with these, and stall for good if a faked call never runs.
  fakeTimers: { doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] },
  // These packages are published as ES modules only.
  transformIgnorePatterns: [packagePattern.replace('(?!(', '(?!(nanoid|'), ...otherPatterns],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
