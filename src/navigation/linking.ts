import type {LinkingOptions} from '@react-navigation/native';

import type {RootParams} from './routes';

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['waywell://'],
  config: {
    // Puts Home under the linked screen, so that Back works after a cold start.
    initialRouteName: 'Tabs',
    screens: {
      PlaceDetail: 'places/:placeId',
      EventDetail: 'events/:eventId',
      Article: 'articles/:articleId',
    },
  },
};
