import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {useCityPrompt} from '@/hooks/useCityPrompt';
import {useSearchOrigin} from '@/hooks/useSearchOrigin';
import {CityPromptSheet} from '@/modals/CityPromptSheet';

import {ListSkeleton} from '../ListSkeleton';
import {Notice} from '../Notice';
import {SectionHeader} from '../SectionHeader';
import {UpcomingEventList} from './UpcomingEventList';

/** Home's section. It applies the screen gutter itself. */
export function UpcomingEventsSection() {
  const navigation = useNavigation();
  const {origin, isLocating} = useSearchOrigin();
  const cityPrompt = useCityPrompt();

  return (
    <View className="gap-1">
      <View className="px-5">
        <SectionHeader
          title={origin?.city ? `Coming up near ${origin.city.name}` : 'Coming up near you'}
          action={{
            label: 'See all',
            accessibleLabel: 'See all events',
            onPress: () => navigation.navigate('Tabs', {screen: 'Events'}),
          }}
        />
      </View>
      {origin && <UpcomingEventList origin={origin} />}
      {isLocating && <ListSkeleton label="Loading events" rowCount={2} />}
      {!origin && !isLocating && (
        <Notice
          icon="calendar-search"
          message={'Tell us where you are to see events within 30\u00a0km.'}
          action={{label: 'Choose a city', onPress: cityPrompt.openPrompt}}
          className="mx-5"
        />
      )}
      <CityPromptSheet {...cityPrompt.sheetProps} />
    </View>
  );
}
