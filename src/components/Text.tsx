import clsx from 'clsx';
import type {Ref} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

import type {ColorName} from '@/theme/tokens';
import {useColors} from '@/theme/useColors';

const VARIANTS = {
  display: {className: 'font-bold text-2xl', color: 'heading', role: 'heading'},
  title: {className: 'font-semibold text-xl', color: 'heading', role: 'heading'},
  heading: {className: 'font-semibold text-lg', color: 'heading', role: 'heading'},
  strong: {className: 'font-bold text-base', color: 'heading'},
  action: {className: 'font-semibold text-base', color: 'heading'},
  label: {className: 'font-medium text-base', color: 'heading'},
  body: {className: 'font-regular text-base', color: 'body'},
  smallLabel: {className: 'font-medium text-sm', color: 'heading'},
  small: {className: 'font-regular text-sm', color: 'secondary'},
  caption: {className: 'font-semibold text-xs', color: 'secondary'},
} as const;

interface VariantStyle {
  className: string;
  color: ColorName;
  role?: 'heading';
}

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  /** `display`, `title` and `heading` have the heading role. */
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({variant = 'body', color, className, style, ...props}: TextProps) {
  const colors = useColors();
  const variantStyle: VariantStyle = VARIANTS[variant];
  return (
    <NativeText
      role={variantStyle.role}
      className={clsx(variantStyle.className, className)}
      style={[{color: colors[color ?? variantStyle.color]}, style]}
      {...props}
    />
  );
}
