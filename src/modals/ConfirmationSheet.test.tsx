import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {useState} from 'react';

import {Button} from '@/components/Button';

import {renderComponent} from '../../dev/testing/render';
import {ConfirmationSheet} from './ConfirmationSheet';

function DeleteButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Delete review" onPress={() => setIsOpen(true)} />
      <ConfirmationSheet
        isOpen={isOpen}
        title="Delete this review?"
        message="It cannot be restored."
        confirmLabel="Delete"
        requiresConnection
        onConfirm={() => setIsOpen(false)}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

test('a sheet moves screen-reader focus to its title', async () => {
  const {device} = renderComponent(<DeleteButton />);

  await userEvent.press(screen.getByRole('button', {name: 'Delete review'}));

  await waitFor(() =>
    expect(device.calls.focusedElements.at(-1)?.props.children).toBe('Delete this review?'),
  );
});

test('closing a sheet returns screen-reader focus to the control that opened it', async () => {
  const {device} = renderComponent(<DeleteButton />);

  await userEvent.press(screen.getByRole('button', {name: 'Delete review'}));
  await userEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  await waitFor(() =>
    expect(device.calls.focusedElements.at(-1)?.props.accessibilityLabel).toBe('Delete review'),
  );
});

test('offline, a sheet that requires a connection cannot be confirmed', async () => {
  const {device} = renderComponent(<DeleteButton />);
  await userEvent.press(screen.getByRole('button', {name: 'Delete review'}));

  await act(async () => device.controls.setOnline(false));

  expect(screen.getByRole('button', {name: 'Delete'})).toBeDisabled();
});
