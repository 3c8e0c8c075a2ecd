import {useNavigation} from '@react-navigation/native';

import {OfflineNotice} from '@/components/OfflineNotice';
import {useIsOnline} from '@/hooks/useIsOnline';

export function HomeOfflineNotice() {
  const navigation = useNavigation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <OfflineNotice
      message="You are offline. Saved places and recent searches still open."
      action={{label: 'Recent searches', onPress: () => navigation.navigate('RecentSearches')}}
      className="-mb-3 mt-1"
    />
  );
}
