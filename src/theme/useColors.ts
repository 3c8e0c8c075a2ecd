import {useColorScheme} from 'react-native';

import {type Colors, darkColors, lightColors} from './tokens';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

/** For props that take a colour value. Views use classes such as `bg-muted`. */
export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}
