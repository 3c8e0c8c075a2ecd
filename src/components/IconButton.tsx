import clsx from 'clsx';

import type {ColorName} from '@/theme/tokens';

import {Icon, type IconName} from './Icon';
import {Pressable, type PressableProps} from './Pressable';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'role'> {
  icon: IconName;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({icon, color, iconSize, className, ...props}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      className={clsx('items-center justify-center rounded-full', className)}
      {...props}>
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}
