import type {Config} from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';

import {
  type Colors,
  PAGE_WIDTH,
  READING_WIDTH,
  darkColors,
  fontFamilies,
  lightColors,
  typeScale,
} from './src/theme/tokens';

const POINTS_PER_REM = 16;

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

function buildColorVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${toKebabCase(name)}`, value]),
  );
}

const colors = Object.fromEntries(
  Object.keys(lightColors)
    .map(toKebabCase)
    .map(name => [name, `var(--color-${name})`]),
);

// Text sizes are in rem and spacing is in px, so that only text follows the text size setting.
const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, [size, lineHeight]]): [string, [string, string]] => [
    name,
    [`${size / POINTS_PER_REM}rem`, `${lineHeight / POINTS_PER_REM}rem`],
  ]),
);
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([name, size]) => [
    name,
    size.endsWith('rem') ? `${parseFloat(size) * POINTS_PER_REM}px` : size,
  ]),
);

export default {
  content: ['./src/**/*.{ts,tsx}', './dev/{fakes,preview}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // No `dark:` class is used. With `media`, NativeWind throws when a browser loads the styles late.
  darkMode: 'class',
  corePlugins: {fontWeight: false},
  theme: {
    colors: {...colors, transparent: 'transparent', black: '#000000', white: '#FFFFFF'},
    fontFamily: fontFamilies,
    // A line height shifts the text of a one-line input on iOS, so `input` has none.
    fontSize: {...fontSize, input: '1rem'},
    spacing,
    borderRadius: {
      none: '0px',
      md: '6px',
      lg: '8px',
      xl: '12px',
      '2xl': '20px',
      full: '9999px',
    },
    extend: {maxWidth: {reading: `${READING_WIDTH}px`, page: `${PAGE_WIDTH}px`}},
  },
  plugins: [
    plugin(({addBase}) =>
      addBase({
        ':root': buildColorVariables(lightColors),
        '@media (prefers-color-scheme: dark)': {':root': buildColorVariables(darkColors)},
      }),
    ),
  ],
} satisfies Config;
