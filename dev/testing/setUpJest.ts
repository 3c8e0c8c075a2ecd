import {configure} from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen loads its modules, which exceeds the default of 1 s on a busy machine.
configure({asyncUtilTimeout: 10_000});
