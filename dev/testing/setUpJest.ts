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

// These libraries update their own state from layout timers, which no test can wrap in `act`.
const SELF_UPDATING_COMPONENTS = /FlashList|ViewHolderCollection|VirtualizedList|BottomTabView/;
const logError = console.error;
console.error = (message, ...details) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (!(isActWarning && SELF_UPDATING_COMPONENTS.test(String(details[0])))) {
    logError(message, ...details);
  }
};
