import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's window is 750 points wide, which would select the tablet layouts.
const PHONE_SIZE = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window: PHONE_SIZE, screen: PHONE_SIZE});

// The first render of a screen loads its modules, which exceeds the default of 1 s on a busy machine.
configure({asyncUtilTimeout: 10_000});

// TanStack Query notifies components from a timer, outside any `act` of the test.
notifyManager.setNotifyFunction(notify => act(notify));
