import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {Profile} from '@/api/generated';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {Avatar} from '@/components/account/Avatar';
import {useLayout} from '@/hooks/useLayout';

export function MemberCard({profile}: {profile: Profile}) {
  const navigation = useNavigation();
  const {isCramped} = useLayout();
  const {displayName, email, role} = profile;

  return (
    <View className={`gap-4 px-5 py-3 ${isCramped ? '' : 'flex-row items-center'}`}>
      {!isCramped && <Avatar name={displayName} isLarge />}
      <View className={isCramped ? 'gap-0.5' : 'flex-1 gap-0.5'}>
        <Text variant="title">{displayName ?? 'Welcome'}</Text>
        <Text variant="small">{email}</Text>
        {role === 'moderator' && <Badge label="Moderator" tone="info" icon="shield-check" />}
      </View>
      <Button
        label={displayName ? 'Edit' : 'Add name'}
        accessibleLabel={displayName ? 'Edit name' : 'Add name'}
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('EditName')}
      />
    </View>
  );
}
