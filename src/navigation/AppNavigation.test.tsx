import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../dev/testing/interactions';
import {renderApp} from '../../dev/testing/render';
import {navigationRef} from './navigationRef';

const queryFiltersTitle = () => screen.queryByText('Filters', {hidden: true});

async function openSignInOverFilters() {
  renderApp();
  await pressButton('My needs and filters');
  await screen.findByText('Filters');
  await act(async () => navigationRef.navigate('SignIn'));
}

test('an open sheet does not cover a screen that opens over its own', async () => {
  await openSignInOverFilters();

  expect(queryFiltersTitle()).toBeNull();
});

test('an open sheet returns with its screen', async () => {
  await openSignInOverFilters();

  await pressButton('Not now');

  expect(queryFiltersTitle()).toBeOnTheScreen();
});

test('going offline is announced once, by the screen in front', async () => {
  const {device} = renderApp({route: {name: 'Tabs', params: {screen: 'Profile'}}});
  await screen.findByText('Make Waywell yours');
  await act(async () => navigationRef.navigate('SignIn'));

  await act(async () => device.controls.setOnline(false));

  expect(
    device.calls.announcements.filter(message => message.startsWith('You are offline')),
  ).toHaveLength(1);
});

test('a tab is a button for VoiceOver', async () => {
  renderApp();

  expect(await screen.findByRole('button', {name: 'Home', selected: true})).toBeOnTheScreen();
});
