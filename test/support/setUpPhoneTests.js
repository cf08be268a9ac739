import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Metro resolves this entry to its source, whose callbacks the worklets plugin can transform.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Hermes lacks these, so code that depends on one must fail here too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.ListFormat;
delete Array.prototype.toSorted;

// React reports mistakes such as a missing key only through console.error.
let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error');
});

afterEach(() => {
  const errorCalls = [...consoleErrorSpy.mock.calls];
  consoleErrorSpy.mockRestore();
  expect(errorCalls).toEqual([]);
});
