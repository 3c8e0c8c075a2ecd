import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Screen} from '@/components/Screen';
import {LatestArticlesSection} from '@/components/articles/LatestArticlesSection';
import {UpcomingEventsSection} from '@/components/events/UpcomingEventsSection';

import {CategoryTiles} from './CategoryTiles';
import {HomeHero} from './HomeHero';
import {HomeOfflineNotice} from './HomeOfflineNotice';

export function HomeScreen() {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <Screen header={<View className="bg-hero-start" style={{height: top}} />} isFullBleed>
      <ScrollView keyboardShouldPersistTaps="handled">
        <HomeHero />
        <View
          className="-mt-5 rounded-t-2xl bg-background"
          style={{paddingLeft: left, paddingRight: right}}>
          <View className="w-full max-w-page gap-6 self-center px-5 pb-8 pt-4">
            <HomeOfflineNotice />
            <CategoryTiles />
            <View className="-mx-5 gap-6">
              <UpcomingEventsSection />
              <LatestArticlesSection />
            </View>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
