import type {RefObject} from 'react';
import type {View} from 'react-native';

type ControlRef = RefObject<View | null>;

let lastPressedControl: ControlRef | null = null;

export function recordPressedControl(control: ControlRef): void {
  lastPressedControl = control;
}

/** React Native cannot report which element has screen-reader focus; the last press implies it. */
export function getLastPressedControl(): ControlRef | null {
  return lastPressedControl;
}
