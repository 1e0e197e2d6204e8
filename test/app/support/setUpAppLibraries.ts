jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// react-native-notifier reads this deprecated export, whose getter logs a warning.
const reactNative = require('react-native');
Object.defineProperty(reactNative, 'SafeAreaView', {
  get: () => reactNative.View,
});

// The test renderer has no native handles, which @gorhom/bottom-sheet warns about.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    logWarning(message, ...details);
  }
};
