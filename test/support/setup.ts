import { configure } from '@testing-library/react-native';

// Generous, because a busy machine must not fail a test. A passing query returns at once.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// The preset's mock returns empty values, which would give every record the same id.
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (array) => crypto.webcrypto.getRandomValues(array),
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm.replace('-', '')).update(text).digest('hex'),
  };
});

// Navigators and lists set state from their own timers, which no test can wrap in act.
const TIMER_DRIVEN_VIEWS = ['Animated(View)', 'BottomTabView', 'StackView', 'VirtualizedList'];
const logError = console.error;
console.error = (...args) => {
  if (!(String(args[0]).includes('not wrapped in act') && TIMER_DRIVEN_VIEWS.includes(args[1])))
    logError(...args);
};

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

// The last unmount queues an animation frame in Reanimated, which must run before Jest removes the globals.
afterAll(() => new Promise(requestAnimationFrame));
