import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import {useIconScale} from '@/hooks/useIconScale';
import type {ColorName} from '@/theme/tokens';
import {useColors} from '@/theme/useColors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({name, size = 24, color = 'heading'}: IconProps) {
  const colors = useColors();
  const scaledSize = Math.round(size * useIconScale());
  return <MaterialDesignIcons aria-hidden name={name} size={scaledSize} color={colors[color]} />;
}
