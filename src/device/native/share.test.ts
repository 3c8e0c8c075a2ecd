import Share from 'react-native-share';

import {share} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const link = {title: 'The Linden Café', url: 'https://waywell.example/web/places/1'};

test('the share sheet receives the name and the address', async () => {
  await share.shareLink(link);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      message: 'The Linden Café',
      url: 'https://waywell.example/web/places/1',
    }),
  );
});

test('cancelling the share sheet is not an error', async () => {
  jest.mocked(Share.open).mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(share.shareLink(link)).resolves.toBeUndefined();
});
