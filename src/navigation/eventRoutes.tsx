import {ArticleScreen} from '@/screens/ArticleScreen/ArticleScreen';
import {EventDetailScreen} from '@/screens/EventDetailScreen/EventDetailScreen';
import {EventsScreen} from '@/screens/EventsScreen/EventsScreen';
import {ModerationScreen} from '@/screens/ModerationScreen/ModerationScreen';
import {MyEventsScreen} from '@/screens/MyEventsScreen/MyEventsScreen';
import {NewsScreen} from '@/screens/NewsScreen/NewsScreen';
import {ProposeEventScreen} from '@/screens/ProposeEventScreen/ProposeEventScreen';

import {Stack, Tab} from './routes';

export type EventRouteParams = {
  EventDetail: {eventId: string};
  ProposeEvent: {editEventId?: string; repeatEventId?: string} | undefined;
  MyEvents: undefined;
  Article: {articleId: string};
  Moderation: undefined;
};

export const eventTabs = (
  <Tab.Group>
    <Tab.Screen name="Events" component={EventsScreen} />
    <Tab.Screen name="News" component={NewsScreen} />
  </Tab.Group>
);

export const eventScreens = (
  <Stack.Group>
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="ProposeEvent" component={ProposeEventScreen} />
    <Stack.Screen name="MyEvents" component={MyEventsScreen} />
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
  </Stack.Group>
);
