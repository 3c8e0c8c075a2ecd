import clsx from 'clsx';
import {View} from 'react-native';

import {Icon} from '../Icon';
import {Text} from '../Text';

interface AvatarProps {
  name: string | null;
  isLarge?: boolean;
}

/** Decorative, so its initial keeps one size: the name stands beside it. */
export function Avatar({name, isLarge = false}: AvatarProps) {
  const [initial] = name?.toUpperCase() ?? '';
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden rounded-full',
        isLarge ? 'size-16 bg-primary' : 'size-10 bg-info-tint',
      )}>
      {initial ? (
        <Text
          variant={isLarge ? 'display' : 'strong'}
          color={isLarge ? 'onPrimary' : 'info'}
          allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="account" size={isLarge ? 36 : 24} color={isLarge ? 'onPrimary' : 'info'} />
      )}
    </View>
  );
}
