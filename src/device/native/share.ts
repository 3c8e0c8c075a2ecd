import Share from 'react-native-share';

import type {ShareService} from '../DeviceServices';

export const share: ShareService = {
  async shareLink({title, url}) {
    await Share.open({title, subject: title, message: title, url, failOnCancel: false});
  },
};
