import {AccessibilityInfo, Dimensions} from 'react-native';

import {accessibility} from './accessibility';

test('an announcement waits for the current speech', () => {
  accessibility.announce('12 places');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('12 places', {
    queue: true,
  });
});

test('moving focus sends a focus event to the element', () => {
  const element = {};

  accessibility.moveFocus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});

test('a change of the system text size reaches subscribers', () => {
  const fontScales = [];
  const unsubscribe = accessibility.fontScale.subscribe(() =>
    fontScales.push(accessibility.fontScale.getValue()),
  );

  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1.5}});
  unsubscribe();

  expect(fontScales).toEqual([1.5]);
});
