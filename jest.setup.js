jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

// A warning or an error in the console fails its test. The exception is React's `act` reminder,
// which third-party lists and inputs cause from their own timers, depending on the machine's speed.
require('jest-fail-on-console')({
  silenceMessage: (message) => message.includes('not wrapped in act'),
});
