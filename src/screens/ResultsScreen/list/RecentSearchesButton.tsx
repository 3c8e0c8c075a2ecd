import {useNavigation} from '@react-navigation/native';

import {Button} from '@/components/Button';

/** Stored searches open without a connection. */
export function RecentSearchesButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Recent searches"
      icon="history"
      variant="secondary"
      onPress={() => navigation.navigate('RecentSearches')}
    />
  );
}
