import clsx from 'clsx';
import type {ReactNode} from 'react';
import {type ScrollViewProps, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {useBottomInset} from '@/hooks/useBottomInset';

/** Keeps a focused field and its error above the footer that rides on the keyboard. */
const KEYBOARD_CLEARANCE = 128;

interface ScrollContentProps extends Pick<
  ScrollViewProps,
  'onScroll' | 'refreshControl' | 'scrollEventThrottle'
> {
  width?: 'reading' | 'page';
  /** Applies to the content column, for example `gap-6 px-5`. */
  className?: string;
  children: ReactNode;
}

export function ScrollContent({width, className, children, ...props}: ScrollContentProps) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{flexGrow: 1, paddingBottom: bottomInset + 24}}
      {...props}>
      <View
        className={clsx(
          'w-full grow self-center',
          width === 'page' ? 'max-w-page' : 'max-w-reading',
          className,
        )}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
