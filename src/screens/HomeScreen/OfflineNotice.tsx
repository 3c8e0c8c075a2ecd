import {useNavigation} from '@react-navigation/native';

import {Notice} from '@/components/Notice';
import {useIsOnline} from '@/hooks/useIsOnline';

export function OfflineNotice() {
  const navigation = useNavigation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message="You are offline. Saved places and recent searches still open."
      action={{label: 'Recent searches', onPress: () => navigation.navigate('RecentSearches')}}
      className="-mb-3 mt-1"
    />
  );
}
