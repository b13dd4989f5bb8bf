import { Platform } from 'react-native';
import { dependencies } from '../../package.json';

// The preset reports version 1000.0.0, for which the stack navigator uses a deprecated API.
const [major, minor, patch] = dependencies['react-native']
  .split('.')
  .map(Number);
Platform.constants.reactNativeVersion = { major, minor, patch };

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);

let loggedProblems;

beforeEach(() => {
  loggedProblems = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => loggedProblems.push(parts.join(' ')));
  }
});

afterEach(() => {
  if (loggedProblems.length > 0) {
    throw new Error(
      `The test logged a warning or an error:\n${loggedProblems.join('\n')}`,
    );
  }
});
