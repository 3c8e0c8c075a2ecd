import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The height of the home indicator, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}
