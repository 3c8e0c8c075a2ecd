import {AccessibilityInfo, Dimensions} from 'react-native';

import type {AccessibilityService} from '../DeviceServices';

export const accessibility: AccessibilityService = {
  fontScale: {
    getValue: () => Dimensions.get('window').fontScale,
    subscribe: onChange => {
      const subscription = Dimensions.addEventListener('change', onChange);
      return () => subscription.remove();
    },
  },
  // Without `queue`, VoiceOver drops the message when it is reading the focused control.
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true}),
  moveFocus: element => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
