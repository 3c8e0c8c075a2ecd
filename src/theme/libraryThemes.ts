import type {Theme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme, type MD3Theme, configureFonts} from 'react-native-paper';

import {darkColors, fontFamilies, lightColors} from './tokens';

export function createPaperTheme(isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = isDark ? darkColors : lightColors;
  return {
    ...baseTheme,
    fonts: configureFonts({config: {fontFamily: fontFamilies.medium, fontWeight: 'normal'}}),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.infoTint,
      onPrimaryContainer: colors.info,
      secondaryContainer: colors.infoTint,
      onSecondaryContainer: colors.info,
      background: colors.background,
      onBackground: colors.heading,
      surface: colors.raised,
      onSurface: colors.heading,
      surfaceVariant: colors.muted,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.negative,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.raised,
        level2: colors.raised,
        level3: colors.raised,
        level4: colors.raised,
        level5: colors.raised,
      },
    },
  };
}

export function createNavigationTheme(isDark: boolean): Theme {
  const colors = isDark ? darkColors : lightColors;
  return {
    dark: isDark,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.background,
      text: colors.heading,
      border: colors.divider,
      notification: colors.negative,
    },
    fonts: {
      regular: {fontFamily: fontFamilies.regular, fontWeight: 'normal'},
      medium: {fontFamily: fontFamilies.medium, fontWeight: 'normal'},
      bold: {fontFamily: fontFamilies.semibold, fontWeight: 'normal'},
      heavy: {fontFamily: fontFamilies.bold, fontWeight: 'normal'},
    },
  };
}
