import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {Profile} from '@/api/generated';
import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {Avatar} from '@/components/account/Avatar';
import {insertEmailBreaks} from '@/components/account/insertEmailBreaks';
import {useLayout} from '@/hooks/useLayout';

export function MemberCard({profile: {displayName, email, role}}: {profile: Profile}) {
  const navigation = useNavigation();
  const {isCramped, isNarrow} = useLayout();
  const name = displayName ?? 'Add your name';
  const isModerator = role === 'moderator';

  return (
    <Pressable
      role="button"
      label={[name, email, isModerator && 'Moderator', 'Edit name'].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EditName')}
      className="flex-row items-center gap-4 px-5 py-3">
      {!isCramped && <Avatar name={displayName} isLarge />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant={isNarrow ? 'heading' : 'title'} role="none" className="shrink">
            {name}
          </Text>
          <Icon name="pencil-outline" size={20} color="link" />
        </View>
        <Text variant="small">{insertEmailBreaks(email)}</Text>
        {isModerator && <Badge label="Moderator" tone="info" icon="shield-check" />}
      </View>
    </Pressable>
  );
}
