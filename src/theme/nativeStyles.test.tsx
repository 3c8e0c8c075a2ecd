import {act, render, screen, userEvent} from '@testing-library/react-native';
import {colorScheme} from 'nativewind';
import postcss from 'postcss';
import {createRef} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {getWarnings, registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import tailwind from 'tailwindcss';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {DeviceContext} from '@/device';

import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {findClassNameUses} from '../../dev/testing/classNameUses';

// Other tests and the preview never run NativeWind's native compiler or runtime. These do.

const uses = findClassNameUses();
const classNames = [...new Set(uses.flatMap(use => use.classNames))];
let css;

beforeAll(async () => {
  process.env.NATIVEWIND_OS = 'ios';
  const config = {
    ...require('../../tailwind.config').default,
    content: [{raw: classNames.join(' ')}],
  };
  ({css} = await postcss([tailwind(config)]).process('@tailwind base; @tailwind utilities;', {
    from: undefined,
  }));
  setupAllComponents();
});

beforeEach(() => {
  registerCSS(css, {inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-']});
});

afterEach(() => {
  jest.restoreAllMocks();
});

function renderClass(className) {
  return <View key={className} testID={className} className={className} />;
}

function getStyle(testId) {
  return StyleSheet.flatten(screen.getByTestId(testId, {hidden: true}).props.style) ?? {};
}

// A state variant has no style at rest.
const restingClassNames = classNames.filter(className => !className.includes(':'));

test.each(['light', 'dark'])('every class yields a native style in the %s theme', scheme => {
  colorScheme.set(scheme);
  render(<>{restingClassNames.map(renderClass)}</>);

  const unstyledClassNames = restingClassNames.filter(className => {
    const values = Object.values(getStyle(className));
    return values.length === 0 || values.includes(undefined);
  });

  expect(restingClassNames).toContain('bg-tile-blue');
  expect(unstyledClassNames).toEqual([]);
  expect([...getWarnings().keys()]).toEqual([]);
});

test('a mounted view follows a change of theme', () => {
  colorScheme.set('light');
  render(renderClass('bg-background'));
  expect(getStyle('bg-background')).toEqual({backgroundColor: '#ffffff'});

  act(() => colorScheme.set('dark'));

  expect(getStyle('bg-background')).toEqual({backgroundColor: '#111317'});
});

test('no class remounts a view when it is added after the first render', () => {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  render(<View className="flex-1" />);

  screen.rerender(<View className={restingClassNames.join(' ')} />);

  expect(log).not.toHaveBeenCalled();
});

test('no component of a library other than React Native is given a className', () => {
  const libraryUses = uses.filter(
    ({packageName}) => packageName !== null && packageName !== 'react-native',
  );

  expect(libraryUses).toEqual([]);
});

test('bold text names its font file and has no fontWeight', () => {
  render(
    <Text testID="text" variant="strong">
      Bristol
    </Text>,
  );

  expect(getStyle('text')).toEqual({
    color: '#16181C',
    fontFamily: 'PretendardStd-Bold',
    fontSize: 16,
    lineHeight: 24,
  });
});

test('an inline transform and shadow are kept beside classes', () => {
  const style = {transform: [{scale: 2}], boxShadow: '0 2px 8px #00000033'};
  render(<View testID="view" className="flex-row" style={style} />);

  expect(getStyle('view')).toEqual({...style, flexDirection: 'row'});
});

test('a styled text field passes its ref on', () => {
  const ref = createRef();

  render(<TextInput ref={ref} className="font-regular" />);

  expect(ref.current.focus).toEqual(expect.any(Function));
});

test('a button is dimmed only while it is pressed', async () => {
  let pressedOpacity;
  const getOpacity = () => StyleSheet.flatten(screen.getByRole('button').props.style).opacity;
  render(
    <DeviceContext value={createFakeDevice()}>
      <Button label="Apply" onPress={() => (pressedOpacity = getOpacity())} />
    </DeviceContext>,
  );

  await userEvent.press(screen.getByRole('button'));

  expect(pressedOpacity).toBeCloseTo(0.6);
  expect(getOpacity()).toBeUndefined();
});
