import {act, fireEvent, screen} from '@testing-library/react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {renderComponent} from '../../dev/testing/render';
import {Button} from './Button';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';
import {Text} from './Text';

test('a focused field scrolls clear of a footer that an error has made taller', async () => {
  renderComponent(
    <Screen footer={<Button label="Send" onPress={() => {}} />}>
      <ScrollContent>
        <Text>Form</Text>
      </ScrollContent>
    </Screen>,
  );
  await act(async () => {});

  fireEvent(screen.getByRole('button', {name: 'Send'}), 'layout', {
    nativeEvent: {layout: {height: 200}},
  });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBe(248);
});
