import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/render';
import {createSignedInOptions} from '../../../dev/testing/signedIn';

async function typeNewName() {
  renderApp({route: {name: 'EditName'}, ...createSignedInOptions()});
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Ada');
}

test('closing asks before it discards a typed name', async () => {
  await typeNewName();

  await pressButton('Close');

  expect(await screen.findByRole('heading', {name: 'Discard your changes?'})).toBeOnTheScreen();
});

test('saving closes the screen', async () => {
  await typeNewName();

  await pressButton('Save name');

  expect(await screen.findByText('Name saved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Display name')).toBeNull();
});
