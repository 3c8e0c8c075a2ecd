import {type ColorName, darkColors, lightColors} from './tokens';

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const SURFACES: ColorName[] = ['background', 'raised', 'muted'];
const TINTS: ColorName[] = [
  'infoTint',
  'positiveTint',
  'warningTint',
  'negativeTint',
  'neutralTint',
];
const TILES: ColorName[] = [
  'tileBlue',
  'tileOrange',
  'tilePurple',
  'tileGreen',
  'tilePink',
  'tileTeal',
];

const BODY_TEXT_PAIRS = [
  ...combineColors(['heading', 'body'], [...SURFACES, ...TINTS, ...TILES]),
  ...combineColors(['secondary'], SURFACES),
];
const OTHER_TEXT_PAIRS = [
  ...combineColors(
    ['secondary', 'link', 'info', 'positive', 'warning', 'negative', 'neutral'],
    [...SURFACES, ...TINTS],
  ),
  ...combineColors(['onHero'], ['heroStart', 'heroEnd']),
  ['onPrimary', 'primary'],
  ['onInverse', 'inverse'],
];
const GRAPHIC_PAIRS = combineColors(['outline', 'primary', 'star'], SURFACES);

test('black on white has a contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  const findPairsBelow = (pairs: string[][], minimumContrast: number) =>
    pairs.filter(
      ([foreground, background]) =>
        getContrast(colors[foreground], colors[background]) < minimumContrast,
    );

  test('body text reaches 7:1', () => {
    expect(findPairsBelow(BODY_TEXT_PAIRS, 7)).toEqual([]);
  });

  test('all other text reaches 4.5:1', () => {
    expect(findPairsBelow(OTHER_TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('control boundaries and icons reach 3:1', () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});
