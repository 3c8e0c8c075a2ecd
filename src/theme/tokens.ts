/** Every colour and type size of the app. Tailwind, Paper and React Navigation all read them here. */

export const lightColors = {
  background: '#FFFFFF',
  /** Sheets and floating cards. */
  raised: '#FFFFFF',
  /** Fields, bands and secondary buttons. */
  muted: '#F2F2F5',
  divider: '#E4E4EA',
  /** Boundaries of controls. */
  outline: '#7A7A88',
  scrim: '#00000080',

  heading: '#16181C',
  body: '#383841',
  secondary: '#4F505B',
  link: '#0950BD',
  star: '#B26A00',

  primary: '#0950BD',
  onPrimary: '#FFFFFF',
  /** Selected chips and toasts. */
  inverse: '#16181C',
  onInverse: '#FFFFFF',
  heroStart: '#0950BD',
  heroEnd: '#073C8B',
  onHero: '#FFFFFF',

  info: '#073C8B',
  infoTint: '#E3F0FD',
  positive: '#0B5D2A',
  positiveTint: '#E6F4EB',
  warning: '#6B4700',
  warningTint: '#FFF4D1',
  negative: '#9B1416',
  negativeTint: '#FCE9E9',
  neutral: '#383841',
  neutralTint: '#EBEBEF',

  tileBlue: '#E3F0FD',
  tileOrange: '#FFF0DE',
  tilePurple: '#F0EAFC',
  tileGreen: '#ECFADF',
  tilePink: '#FDE9F0',
  tileTeal: '#DFF5F3',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#111317',
  raised: '#1B1E24',
  muted: '#272A32',
  divider: '#32353E',
  outline: '#8D8F9C',
  scrim: '#000000B3',

  heading: '#F4F5F7',
  body: '#DDDEE4',
  secondary: '#B9BBC6',
  link: '#93C0FF',
  star: '#F5BC4F',

  primary: '#93C0FF',
  onPrimary: '#06214A',
  inverse: '#F4F5F7',
  onInverse: '#16181C',
  heroStart: '#0B3A82',
  heroEnd: '#082653',
  onHero: '#FFFFFF',

  info: '#B5D4FF',
  infoTint: '#152C4D',
  positive: '#93E0AE',
  positiveTint: '#12301F',
  warning: '#F7D483',
  warningTint: '#382B0C',
  negative: '#FFB1AE',
  negativeTint: '#43191A',
  neutral: '#DDDEE4',
  neutralTint: '#30333C',

  tileBlue: '#1A2D47',
  tileOrange: '#3B2C1A',
  tilePurple: '#2D2547',
  tileGreen: '#22341B',
  tilePink: '#3E2130',
  tileTeal: '#153433',
};

/** One file per weight: Android ignores a custom font when `fontWeight` is also set. */
export const fontFamilies = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

/** Font size and line height in points, before the system's text scale. */
export const typeScale = {
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 24],
  lg: [18, 26],
  xl: [20, 28],
  '2xl': [26, 34],
} as const;

export const shadows = {
  floating: '0 2px 8px #00000033',
  soft: '0 4px 12px #073C8B1F',
  bar: '0 -4px 16px #00000014',
};

export const MINIMUM_TARGET_SIZE = 44;
/** The widest column of running text or form fields. */
export const READING_WIDTH = 680;
/** The widest layout of tiles or columns. */
export const PAGE_WIDTH = 1080;
