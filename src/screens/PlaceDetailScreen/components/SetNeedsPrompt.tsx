import {useNavigation} from '@react-navigation/native';

import {MenuRow} from '@/components/MenuRow';

export function SetNeedsPrompt() {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="tune-variant"
      label="Set my needs"
      description="See at a glance which ones this place meets."
      onPress={() => navigation.navigate('EditNeeds')}
    />
  );
}
