import {type ComponentRef, useEffect, useRef} from 'react';

import {useMoveFocus} from '@/hooks/useMoveFocus';

import {Text, type TextProps} from './Text';

/** A screen's main heading. It takes screen-reader focus when it first appears. */
export function ScreenTitle({variant = 'title', ...props}: TextProps) {
  const ref = useRef<ComponentRef<typeof Text>>(null);
  const moveFocus = useMoveFocus();
  useEffect(() => moveFocus(ref), [moveFocus]);
  return <Text ref={ref} role="heading" variant={variant} {...props} />;
}
