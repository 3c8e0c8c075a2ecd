import {screen, userEvent} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';

import {renderComponent} from '../../../dev/testing/render';
import {Button} from '../Button';
import {TextField} from './TextField';

function TitleForm() {
  const {control, handleSubmit} = useForm({defaultValues: {title: ''}});
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        characterLimit={120}
        rules={{required: 'Enter a title.'}}
      />
      <Button label="Send" onPress={handleSubmit(jest.fn())} />
    </>
  );
}

test('an inline error is displayed and announced', async () => {
  const {device} = renderComponent(<TitleForm />);

  await userEvent.press(screen.getByRole('button', {name: 'Send'}));

  expect(await screen.findByRole('alert', {name: 'Enter a title.'})).toBeOnTheScreen();
  expect(device.calls.announcements).toEqual(['Enter a title.']);
});

test('the counter counts an emoji as one character, as the server does', async () => {
  renderComponent(<TitleForm />);

  await userEvent.paste(screen.getByLabelText('Title'), 'Hi 🌻');

  expect(screen.getByText('4 / 120')).toBeOnTheScreen();
});
