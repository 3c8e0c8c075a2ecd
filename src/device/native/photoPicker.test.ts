import {launchImageLibrary} from 'react-native-image-picker';

import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test('a photo is appended as the file part that React Native uploads', async () => {
  const asset = {uri: 'file:///cache/a.png', fileName: 'a.png', type: 'image/png', fileSize: 900};
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [asset]});
  const formData = {append: jest.fn()};

  (await photoPicker.pickPhoto()).appendTo(formData, 'file');

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/a.png',
    name: 'a.png',
    type: 'image/png',
  });
});

test('cancelling gives no photo', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('an error code rejects', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({errorCode: 'permission'});

  await expect(photoPicker.pickPhoto()).rejects.toThrow('errorCode: permission');
});
