import {type ComponentRef, useEffect, useRef} from 'react';

import {useLayout} from '@/hooks/useLayout';
import {useMoveFocus} from '@/hooks/useMoveFocus';

import {Text, type TextProps} from './Text';

/** A screen's main heading. It takes screen-reader focus when it first appears. */
export function ScreenTitle({variant = 'title', ...props}: TextProps) {
  const ref = useRef<ComponentRef<typeof Text>>(null);
  const moveFocus = useMoveFocus();
  useEffect(() => moveFocus(ref), [moveFocus]);
  // At the largest text sizes, a long word in the display variant is wider than a phone.
  const {isCramped} = useLayout();
  const fittedVariant = isCramped && variant === 'display' ? 'title' : variant;
  // TalkBack accepts focus only on an accessible element, which Android's text is not by default.
  return <Text ref={ref} accessible role="heading" variant={fittedVariant} {...props} />;
}
