require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-navigation's mock triggers this deprecation notice in every test file.
const warn = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('[remx] connect()')) {
    warn(message, ...details);
  }
};
