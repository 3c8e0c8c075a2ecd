import {HomeScreen} from '@/screens/HomeScreen/HomeScreen';

import {TabBar} from './TabBar';
import {eventTabs} from './eventRoutes';
import {memberTabs} from './memberRoutes';
import {Tab} from './routes';

export function MainTabs() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      {eventTabs}
      {memberTabs}
    </Tab.Navigator>
  );
}
