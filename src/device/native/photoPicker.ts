import {launchImageLibrary} from 'react-native-image-picker';

import type {PhotoPicker} from '../DeviceServices';

const MAXIMUM_SIDE_PIXELS = 2560;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const {didCancel, errorCode, assets} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      // Keeps the upload small enough for mobile data.
      maxWidth: MAXIMUM_SIDE_PIXELS,
      maxHeight: MAXIMUM_SIDE_PIXELS,
      quality: 0.9,
    });
    if (didCancel) {
      return null;
    }
    const {uri, fileSize, fileName = 'photo.jpg', type = 'image/jpeg'} = assets?.[0] ?? {};
    if (!uri) {
      throw new Error(`launchImageLibrary returned no photo (errorCode: ${errorCode}).`);
    }
    return {
      uri,
      sizeBytes: fileSize ?? null,
      // React Native's FormData uploads the file at `uri`; the DOM typings do not know that form.
      appendTo: (formData, fieldName) =>
        formData.append(fieldName, {uri, name: fileName, type} as unknown as Blob),
    };
  },
};
